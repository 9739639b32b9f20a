import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Departure } from '@/hooks/useDeparture';
import type { Route } from '@/lib/track/route';
import { dayAndTime, foreignZone } from '@/utils/dates';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';
import { Note } from '../common/Text';
import { DeparturePicker } from './DeparturePicker';
import { DepartureStrip } from './DepartureStrip';

export function DepartureCard({ route, departure }: { route: Route; departure: Departure }): ReactElement {
  const { t } = useTranslation();
  const { nowMs, chosenMs, horizonMs, lastMs, coverage, strip, choose } = departure;
  const valueMs = chosenMs ?? nowMs;
  const label = chosenMs === null ? t('detail.leaveNow') : dayAndTime(chosenMs, nowMs);
  const offset = foreignZone(route.points[0].lon, valueMs);
  const stripLacksNow = chosenMs !== null && (!coverage || strip[0].departureMs !== nowMs);

  return (
    <Card gap="sm">
      <Row spread wrap gap="xs">
        <DeparturePicker
          {...{ valueMs, label }}
          minMs={nowMs}
          maxMs={horizonMs}
          spoken={t('detail.departureLabel', { when: label })}
          onChange={choose}
        />
        {coverage && (
          <Button
            label={t('detail.bestTime')}
            tone="quiet"
            scale="small"
            onPress={() => router.navigate(`/route/${route.id}/best`)}
          />
        )}
      </Row>
      {coverage && <DepartureStrip {...departure} />}
      {coverage && <Note>{t('detail.stripKey')}</Note>}
      {lastMs !== null && (
        <Button
          label={t('detail.lastDeparture', { when: dayAndTime(lastMs, nowMs) })}
          scale="small"
          onPress={() => choose(lastMs)}
        />
      )}
      {stripLacksNow && <Button label={t('detail.backToNow')} scale="small" onPress={() => choose(null)} />}
      {offset && <Note>{t('detail.zone', { offset })}</Note>}
    </Card>
  );
}
