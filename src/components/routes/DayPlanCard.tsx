import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeRoute } from '@/hooks/routeActions';
import { useFormat, useSetting } from '@/hooks/useSettings';
import { kmhToMs, MINUTE_MS } from '@/lib/time';
import { DIRECTIONS, type DayPlan, type Direction, type RouteSummary } from '@/lib/track/route';
import { duration } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { Button } from '../common/Button';
import { Card } from '../common/Layout';
import { LinkCard } from '../common/LinkCard';
import { Segmented } from '../common/Segmented';
import { Note } from '../common/Text';
import { SpeedField } from '../settings/SpeedField';
import { StopsEditor } from './StopsEditor';

/** The route's own speed, stops and direction: one line until it is opened. */
export function DayPlanCard({ route, direction }: { route: RouteSummary; direction: Direction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const usualKmh = useSetting('assumedSpeedKmh');
  const [isOpen, setOpen] = useState(false);
  const { speedKmh, stops, onlyDirection } = route.plan;
  const change = (patch: Partial<DayPlan>): Promise<boolean> =>
    changeRoute(route.id, ({ plan }) => ({ plan: { ...plan, ...patch } }));
  const onlyName = (only: Direction | null): string => t(`plan.only.${only ?? 'either'}`);

  const stoppedMs = stops.reduce((sum, { minutes }) => sum + minutes * MINUTE_MS, 0);
  const summary = dotted(
    speedKmh !== null && format.speed(kmhToMs(speedKmh)),
    stops.length > 0 && t('plan.stopCount', { count: stops.length, duration: duration(stoppedMs) }),
    onlyDirection && onlyName(onlyDirection),
  );

  return (
    <>
      <LinkCard
        title={t('plan.title')}
        lines={[summary || t('plan.hint')]}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Card>
          <SpeedField
            label={t('plan.ownSpeed')}
            kmh={speedKmh ?? usualKmh}
            onChange={(kmh) => change({ speedKmh: kmh })}
          />
          {speedKmh !== null && (
            <Button
              label={t('plan.useDefault')}
              tone="quiet"
              scale="small"
              onPress={() => change({ speedKmh: null })}
            />
          )}
          <Segmented
            label={t('plan.direction')}
            options={[null, ...DIRECTIONS]}
            value={onlyDirection}
            nameOf={onlyName}
            onChange={(only) => change({ onlyDirection: only })}
          />
          <Note>{t('plan.onlyHint')}</Note>
          <StopsEditor
            stops={stops}
            lengthM={route.distanceM}
            direction={direction}
            onChange={(changed) => change({ stops: changed })}
          />
        </Card>
      )}
    </>
  );
}
