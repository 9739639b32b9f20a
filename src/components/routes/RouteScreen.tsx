import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRoute, exportRoute, renameRoute, startRide } from '@/hooks/routeActions';
import { useDeparture } from '@/hooks/useDeparture';
import { useRoute, useRouteSummary, type PlannedRoute } from '@/hooks/useRoute';
import { useFormat } from '@/hooks/useSettings';
import type { RouteSummary } from '@/lib/track/route';
import { refreshForecast } from '@/stores/openRoute';
import { updatedLabel } from '@/utils/dates';
import { describeCode } from '@/utils/failureText';
import { dotted } from '@/utils/numbers';
import { verdictText } from '@/utils/verdictText';
import { RouteCharts } from '../charts/RouteCharts';
import { Button, IconButton } from '../common/Button';
import { Headline } from '../common/Figures';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Body, goBack, Page } from '../common/Screen';
import { Loaded, Skeleton } from '../common/States';
import { Note } from '../common/Text';
import { DepartureCard } from '../forecast/DepartureCard';
import { DirectionCards } from '../forecast/DirectionCards';
import { HeadsUps } from '../forecast/HeadsUps';
import { WeatherCredit } from '../forecast/WeatherCredit';
import { WindMap } from '../forecast/WindMap';
import { RoadCredit } from '../generator/RoadCredit';
import { DayPlanCard } from './DayPlanCard';
import { RouteStats } from './RouteStats';

const VERDICT_HEIGHT = 79;
const SKELETON = [VERDICT_HEIGHT, 270, 40, 170, 220];

const refresh = (): Promise<void> => refreshForecast({ force: true });

function DeleteButton({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.delete')}
      tone="destructive"
      scale="small"
      grow
      onPress={async () => (await deleteRoute(route)) && goBack()}
    />
  );
}

/** The answer first, then its evidence. */
function RouteDetail(planned: PlannedRoute): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { route, course, forecast, failure } = planned;
  const departure = useDeparture(planned);
  const { nowMs, chosenMs, coverage, verdict, direction, analysis } = departure;
  const updated = coverage && updatedLabel(coverage.fetchedAtMs, nowMs);
  const startLabel = t('detail.start', { direction: t(`common.direction.${direction}`) });

  return (
    <Body
      onRefresh={refresh}
      footer={
        <Button
          icon="play"
          label={startLabel}
          tone="primary"
          scale="large"
          onPress={() => startRide(route, direction)}
        />
      }
    >
      {forecast ? (
        <Headline
          testID="verdict"
          {...verdictText(verdict, { departureMs: chosenMs, nowMs, format, refused: failure !== 'unreachable' })}
        />
      ) : (
        <Skeleton heights={[VERDICT_HEIGHT]} />
      )}
      {failure && updated && (
        <Notice quiet icon="cloud-offline-outline" title={dotted(describeCode(failure).title, updated)} />
      )}
      <WindMap course={course} analysis={analysis} />
      <RouteStats stats={route} pacing={analysis.pacing} />
      <DepartureCard route={route} departure={departure} />
      {coverage && <DirectionCards {...departure} />}
      <HeadsUps analysis={analysis} nowMs={nowMs} />
      <RouteCharts analysis={analysis} nowMs={nowMs} />
      <DayPlanCard route={route} direction={direction} />
      <Row wrap gap="xs">
        <Button
          label={t('detail.fueling')}
          scale="small"
          grow
          onPress={() => router.navigate(`/route/${route.id}/fueling`)}
        />
        <Button label={t('detail.export')} scale="small" grow onPress={() => exportRoute(route, direction)} />
        <Button label={t('detail.rename')} scale="small" grow onPress={() => renameRoute(route)} />
        <DeleteButton route={route} />
      </Row>
      {coverage && <Note>{t('detail.estimate')}</Note>}
      {coverage && <WeatherCredit updated={failure ? null : updated} />}
      {route.source === 'generated' && <RoadCredit />}
    </Body>
  );
}

export function RouteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const found = useRouteSummary(id);
  const summary = found.status === 'done' ? found.value : null;
  const [planned, retry] = useRoute(id);
  return (
    <Page
      title={summary?.name ?? ''}
      action={planned.status === 'done' && <IconButton icon="refresh" label={t('detail.refresh')} onPress={refresh} />}
    >
      <Loaded
        from={planned}
        skeleton={SKELETON}
        onRetry={retry}
        otherwise={summary && <DeleteButton route={summary} />}
      >
        {(value) => <RouteDetail {...value} />}
      </Loaded>
    </Page>
  );
}
