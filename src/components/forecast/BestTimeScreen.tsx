import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDeparture, useBestTime } from '@/hooks/useBestTime';
import { useNow } from '@/hooks/usePhone';
import { useRoute, type PlannedRoute } from '@/hooks/useRoute';
import { useFormat } from '@/hooks/useSettings';
import { coverageOf, type RouteForecast } from '@/lib/wind/weather';
import { refreshForecast } from '@/stores/openRoute';
import { wayOf, weekText } from '@/utils/bestTimeText';
import { dayAndTime, updatedLabel } from '@/utils/dates';
import { dotted, percent, signedMinutes } from '@/utils/numbers';
import { Headline } from '../common/Figures';
import { LinkCard } from '../common/LinkCard';
import { ProgressBar } from '../common/ProgressBar';
import { Body, Page } from '../common/Screen';
import { Loaded, Skeleton } from '../common/States';
import { AvailabilityCard } from './AvailabilityCard';
import { WeatherCredit } from './WeatherCredit';
import { WeekGrid } from './WeekGrid';

const SKELETON = [56, 66, 66, 66, 380];

function BestTime({ route, itinerary, forecast }: PlannedRoute & { forecast: RouteForecast }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNow();
  const { week, progress } = useBestTime(itinerary, forecast, nowMs);
  const coverage = coverageOf(forecast);
  const open = (departureMs: number): void => openDeparture(route.id, departureMs);

  return (
    <Body onRefresh={() => refreshForecast({ force: true })}>
      {!coverage ? (
        <Headline headline={t('verdict.offline')} body={t('verdict.offlineBody')} />
      ) : !week ? (
        <>
          <ProgressBar share={progress} label={t('best.working')} />
          <Skeleton heights={SKELETON} />
        </>
      ) : (
        <>
          <Headline testID="best-time" {...weekText(week, nowMs)} />
          {week.windows.map((rating) => {
            const { windCostMin, tempC, maxRainProbPct } = rating.figures;
            return (
              <LinkCard
                key={rating.departureMs}
                testID="best-window"
                title={dotted(dayAndTime(rating.departureMs, nowMs), t(`common.direction.${wayOf(rating)}`))}
                lines={[
                  t('best.window', {
                    cost: signedMinutes(windCostMin),
                    temp: format.temps(tempC),
                    rain: percent(maxRainProbPct),
                  }),
                ]}
                onPress={() => open(rating.departureMs)}
              />
            );
          })}
          <WeekGrid week={week} nowMs={nowMs} onOpen={open} />
          <AvailabilityCard />
          <WeatherCredit updated={updatedLabel(coverage.fetchedAtMs, nowMs)} />
        </>
      )}
    </Body>
  );
}

export function BestTimeScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [planned, retry] = useRoute(id);
  return (
    <Page title={planned.status === 'done' ? t('best.title', { name: planned.value.route.name }) : ''}>
      <Loaded from={planned} skeleton={SKELETON} onRetry={retry}>
        {({ forecast, ...rest }) =>
          forecast ? (
            <BestTime {...rest} forecast={forecast} />
          ) : (
            <Body>
              <Skeleton heights={SKELETON} />
            </Body>
          )
        }
      </Loaded>
    </Page>
  );
}
