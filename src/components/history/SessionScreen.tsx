import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSession, useCompletedSession, useSession } from '@/hooks/useSession';
import { useFormat } from '@/hooks/useSettings';
import { lacksWind, type Session } from '@/lib/ride/session';
import { characterOf } from '@/lib/wind/verdict';
import { duration, fullDate } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { averageText } from '@/utils/windText';
import { Button } from '../common/Button';
import { Fact, Headline, Stat } from '../common/Figures';
import { Card, Column, Row } from '../common/Layout';
import { Body, goBack, Page } from '../common/Screen';
import { Loaded } from '../common/States';
import { Label, Note } from '../common/Text';
import { SharesBar } from '../forecast/SharesBar';
import { WeatherCredit } from '../forecast/WeatherCredit';
import { SessionCharts } from './SessionCharts';
import { SessionMap } from './SessionMap';

const SKELETON = [58, 270, 40, 180];

function WindCard({ session, isLookingUp }: { session: Session; isLookingUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wind, windAddedLater } = session;
  return (
    <Card gap="sm" accessible>
      <Label>{t('history.wind')}</Label>
      {wind && (
        <>
          <SharesBar shares={wind} />
          <Column gap="hair">
            <Fact label={t('detail.average')} value={averageText(wind.avgHeadMs, format)} />
            <Fact label={t('history.windSpeed')} value={format.winds(wind.windSpeedMs)} />
            <Fact
              label={t('history.gusts')}
              value={wind.maxGustMs === null ? t('common.unknown') : format.gust(wind.maxGustMs)}
            />
            <Fact label={t('history.temp')} value={format.temps(wind.tempC)} />
          </Column>
          <Note>{t('history.byDistance')}</Note>
          {lacksWind(session) && <Note>{t('history.partlyKnown', { pct: wind.knownPct })}</Note>}
          {windAddedLater && <Note>{t('history.addedLater')}</Note>}
        </>
      )}
      {(isLookingUp || !wind) && <Note>{t(isLookingUp ? 'history.lookingUp' : 'history.unknownBody')}</Note>}
    </Card>
  );
}

function DeleteButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button label={t('common.delete')} tone="destructive" onPress={async () => (await deleteSession(id)) && goBack()} />
  );
}

function SessionDetail({ recorded }: { recorded: Session }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { session, isLookingUp } = useCompletedSession(recorded);
  const { wind, points, direction } = session;
  const headline = wind
    ? t(`history.character.${characterOf({ ...wind, avgWindMs: wind.windSpeedMs.max })}`)
    : t('ride.windUnknown');
  return (
    <Body>
      <Headline
        headline={headline}
        body={dotted(fullDate(Date.parse(session.startedAt)), direction && t(`common.direction.${direction}`))}
      />
      {points.length > 0 && <SessionMap points={points} distanceM={session.distanceM} />}
      <Row spread wrap>
        <Stat label={t('detail.distance')} value={format.distance(session.distanceM)} />
        <Stat label={t('detail.duration')} value={duration(session.elapsedMs)} />
        <Stat label={t('detail.average')} value={format.speed(session.avgSpeedMs)} />
      </Row>
      <WindCard session={session} isLookingUp={isLookingUp} />
      {points.length > 1 && <SessionCharts session={session} />}
      <DeleteButton id={session.id} />
      {wind && <WeatherCredit />}
    </Body>
  );
}

export function SessionScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [session, retry] = useSession(id);
  return (
    <Page title={session.status === 'done' ? (session.value.routeName ?? t('history.freeRide')) : ''}>
      <Loaded from={session} skeleton={SKELETON} onRetry={retry} otherwise={<DeleteButton id={id} />}>
        {(recorded) => <SessionDetail recorded={recorded} />}
      </Loaded>
    </Page>
  );
}
