import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StravaApplication } from '@/lib/strava';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Headline } from '../common/Figures';
import { Card } from '../common/Layout';
import { Link } from '../common/Link';
import { Body } from '../common/Screen';

/** No app can hide a client secret, so a default build has none and asks for the rider's own. */
export function ApplicationForm({
  onSubmit,
}: {
  onSubmit: (application: StravaApplication) => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const [id, setId] = useState('');
  const [secret, setSecret] = useState('');
  const [hasTried, setTried] = useState(false);
  const application = { clientId: id.replace(/\s/g, ''), clientSecret: secret.replace(/\s/g, '') };
  const idError = /^\d+$/.test(application.clientId) ? null : t('strava.clientIdInvalid');
  const secretError = application.clientSecret ? null : t('strava.clientSecretEmpty');

  async function submit(): Promise<void> {
    setTried(true);
    if (!idError && !secretError) await onSubmit(application);
  }

  return (
    <Body footer={<Button label={t('strava.connect')} tone="primary" scale="large" onPress={submit} />}>
      <Headline headline={t('strava.applicationTitle')} body={t('strava.applicationSteps')} />
      <Link label={t('strava.applicationLink')} url="https://www.strava.com/settings/api" />
      <Card>
        <Field
          label={t('strava.clientId')}
          value={id}
          onChangeText={setId}
          inputMode="numeric"
          error={hasTried ? idError : null}
        />
        <Field
          label={t('strava.clientSecret')}
          value={secret}
          onChangeText={setSecret}
          secureTextEntry
          autoCapitalize="none"
          error={hasTried ? secretError : null}
        />
      </Card>
    </Body>
  );
}
