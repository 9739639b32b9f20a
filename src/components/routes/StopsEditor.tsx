import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useSettings';
import { MINUTE_MS } from '@/lib/time';
import { MAX_STOPS, STOP_MINUTES, type Direction, type Stop } from '@/lib/track/route';
import { duration } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { Button, IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { NumberField } from '../common/NumberField';
import { Label, Note, Text } from '../common/Text';

/** A stop at the very start or finish is just another departure. */
const END_MARGIN_M = 200;

interface Props {
  stops: Stop[];
  lengthM: number;
  /** Distances are shown and typed along this direction. */
  direction: Direction;
  onChange: (stops: Stop[]) => Promise<unknown>;
}

export function StopsEditor({ stops, lengthM, direction, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [next, setNext] = useState<Stop>({ atM: lengthM / 2, minutes: 20 });
  const [isValid, setValid] = useState({ atM: true, minutes: true });
  const facing = (atM: number): number => (direction === 'forward' ? atM : lengthM - atM);
  const field = (key: keyof Stop) => ({
    value: next[key],
    onChange: (value: number) => setNext({ ...next, [key]: value }),
    onValidity: (valid: boolean) => setValid({ ...isValid, [key]: valid }),
  });
  const marginM = Math.min(END_MARGIN_M, lengthM / 2);

  return (
    <>
      <Label>{t('plan.stops')}</Label>
      <Note>{t('plan.stopsHint')}</Note>
      {[...stops]
        .sort((a, b) => facing(a.atM) - facing(b.atM))
        .map((stop, i) => {
          const where = format.spot(facing(stop.atM));
          return (
            <Row key={i} spread>
              <Text variant="bodyStrong">{dotted(where, duration(stop.minutes * MINUTE_MS))}</Text>
              <IconButton
                icon="close"
                label={t('plan.removeStop', { where })}
                onPress={() => onChange(stops.filter((other) => other !== stop))}
              />
            </Row>
          );
        })}
      <NumberField
        {...field('atM')}
        label={t('plan.stopAt')}
        unit={format.units.distance}
        min={marginM}
        max={lengthM - marginM}
        step={5}
      />
      <NumberField
        {...field('minutes')}
        label={t('plan.stopFor')}
        unit={{ symbol: t('units.min') }}
        {...STOP_MINUTES}
        step={5}
        whole
      />
      <Button
        icon="add"
        label={t('plan.addStop')}
        disabled={!isValid.atM || !isValid.minutes || stops.length >= MAX_STOPS}
        onPress={() => onChange([...stops, { ...next, atM: facing(next.atM) }])}
      />
    </>
  );
}
