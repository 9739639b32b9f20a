import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resetSettings, useData, useUnreadableSettings } from '@/hooks/useData';
import { useBuild } from '@/hooks/usePhone';
import { changeSettings, useSetting } from '@/hooks/useSettings';
import { openStrava, useStravaConnection } from '@/hooks/useStrava';
import { UNIT_SYSTEMS, WIND_UNITS } from '@/lib/settings';
import { useRoutes } from '@/stores/shelves';
import { describeFailure } from '@/utils/failureText';
import { fileSize } from '@/utils/numbers';
import { Button } from '../common/Button';
import { Card, Column } from '../common/Layout';
import { Link } from '../common/Link';
import { Body } from '../common/Screen';
import { Segmented } from '../common/Segmented';
import { Note, Text } from '../common/Text';
import { UnreadableNotice } from '../common/UnreadableNotice';
import { WeatherCredit } from '../forecast/WeatherCredit';
import { RoadCredit } from '../generator/RoadCredit';
import { SpeedField } from './SpeedField';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function Riding(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.riding')}>
      <Segmented
        label={t('settings.units')}
        options={UNIT_SYSTEMS}
        value={useSetting('units')}
        nameOf={(units) => t(`settings.unitSystems.${units}`)}
        onChange={(units) => changeSettings({ units })}
      />
      <Segmented
        label={t('settings.windUnit')}
        options={WIND_UNITS}
        value={useSetting('windUnit')}
        nameOf={(unit) => t(`units.${unit}`)}
        onChange={(windUnit) => changeSettings({ windUnit })}
      />
      <SpeedField
        label={t('settings.speed')}
        kmh={useSetting('assumedSpeedKmh')}
        onChange={(assumedSpeedKmh) => changeSettings({ assumedSpeedKmh })}
      />
      <Note>{t('settings.speedHint')}</Note>
    </Section>
  );
}

function Strava(): ReactElement {
  const { t } = useTranslation();
  const { status, recheck, disconnect } = useStravaConnection();
  // Another screen may have connected, and "Delete all data", which reloads the routes, disconnects.
  const [isFocused, routes] = [useIsFocused(), useRoutes()];
  useEffect(recheck, [recheck, isFocused, routes]);
  const known = status.status === 'done' ? status.value : null;
  return (
    <Section title={t('strava.title')}>
      <Note>
        {known
          ? t(`strava.status.${known}`)
          : status.status === 'failed'
            ? describeFailure(status.error).title
            : t('common.loading')}
      </Note>
      {known !== 'connected' && (
        <Button label={t(known === 'reconnect' ? 'strava.reconnect' : 'strava.connect')} onPress={openStrava} />
      )}
      {(known === 'connected' || known === 'reconnect') && (
        <Button label={t('strava.disconnect')} onPress={disconnect} />
      )}
    </Section>
  );
}

function Data(): ReactElement {
  const { t } = useTranslation();
  const { usedBytes, backUp, restore, deleteEverything } = useData();
  return (
    <Section title={t('settings.data')}>
      <Note>{usedBytes === null ? t('settings.usedUnknown') : t('settings.used', { size: fileSize(usedBytes) })}</Note>
      <Button icon="share-outline" label={t('settings.backUp')} onPress={backUp} />
      <Button icon="download-outline" label={t('settings.restore')} onPress={restore} />
      <Button icon="trash-outline" label={t('settings.wipe')} tone="destructive" onPress={deleteEverything} />
    </Section>
  );
}

function About(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <Text>{t('settings.version', { version: useBuild().version })}</Text>
      <Note>{t('settings.privacy')}</Note>
      <Note>{`${t('settings.derived')} ${t('settings.maps')}`}</Note>
      <Column gap="hair">
        <WeatherCredit />
        <Link label={t('settings.licence')} url="https://creativecommons.org/licenses/by/4.0/" />
        <RoadCredit />
      </Column>
    </Section>
  );
}

export function SettingsTab(): ReactElement {
  const unreadable = useUnreadableSettings();
  return (
    <Body>
      {unreadable && <UnreadableNotice why={unreadable} onRemove={resetSettings} />}
      <Riding />
      <Strava />
      <Data />
      <About />
    </Body>
  );
}
