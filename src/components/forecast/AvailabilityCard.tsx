import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { changeSettings, useSetting } from '@/hooks/useSettings';
import type { Availability } from '@/lib/wind/bestTime';
import { availabilityText } from '@/utils/bestTimeText';
import { weekdayName } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';
import { LinkCard } from '../common/LinkCard';
import { NumberField } from '../common/NumberField';
import { Segmented } from '../common/Segmented';
import { Label } from '../common/Text';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** When the rider can ride. It is remembered, and holds for every route. */
export function AvailabilityCard(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const availability = useSetting('availability');
  const { weekdays, fromHour, toHour, hasLights } = availability;
  const change = (patch: Partial<Availability>): void =>
    changeSettings({ availability: { ...availability, ...patch } });
  const lightsName = (has: boolean): string => t(has ? 'best.hasLights' : 'best.daylightOnly');
  const hourField = { unit: { symbol: t('best.oClock') }, step: 1, whole: true };

  return (
    <>
      <LinkCard
        title={t('best.when')}
        lines={[dotted(availabilityText(availability), lightsName(hasLights))]}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Card>
          <Label>{t('best.days')}</Label>
          <Row wrap gap="hair">
            {MONDAY_FIRST.map((day) => {
              const isOn = weekdays.includes(day);
              const toggle = (): void =>
                change({ weekdays: isOn ? weekdays.filter((other) => other !== day) : [...weekdays, day] });
              return (
                <Button
                  key={day}
                  role="checkbox"
                  aria-checked={isOn}
                  label={weekdayName(day)}
                  tone={isOn ? 'primary' : 'plain'}
                  scale="small"
                  onPress={toggle}
                  style={styles.day}
                />
              );
            })}
          </Row>
          <NumberField
            {...hourField}
            label={t('best.from')}
            value={fromHour}
            min={0}
            max={toHour - 1}
            onChange={(hour) => change({ fromHour: hour })}
          />
          <NumberField
            {...hourField}
            label={t('best.to')}
            value={toHour}
            min={fromHour + 1}
            max={24}
            onChange={(hour) => change({ toHour: hour })}
          />
          <Segmented
            label={t('best.lights')}
            options={[false, true]}
            value={hasLights}
            nameOf={lightsName}
            onChange={(has) => change({ hasLights: has })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: space.xs } });
