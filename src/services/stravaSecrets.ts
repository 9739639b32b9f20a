import { z } from 'zod';
import { readJson } from '@/api/http';
import type { StravaTokens } from '@/api/strava/types';
import { Failure, type FailureCode } from '@/lib/failure';
import type { StravaApplication } from '@/lib/strava';
import type { Note, SecretStore } from '@/storage/types';

/** A consent page that has been opened and not yet answered. */
export interface PendingConsent {
  state: string;
  application: StravaApplication;
}

export interface StravaSecrets {
  /** One value, so that a rotation is one write. */
  tokens: Note<StravaTokens>;
  application: Note<StravaApplication>;
  pending: Note<PendingConsent>;
}

const applicationSchema = z.object({ clientId: z.string(), clientSecret: z.string() });
const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), expiresAtMs: z.number() });
const pendingSchema = z.object({ state: z.string(), application: applicationSchema });

/** The keychain's own error is dropped, since it may quote the value. */
const failWith = (code: FailureCode) => (): never => {
  throw new Failure(code);
};

export function createStravaSecrets(secrets: SecretStore): StravaSecrets {
  const secret = <Value>(key: string, schema: z.ZodType<Value>): Note<Value> => ({
    read: async () => readJson(schema, (await secrets.get(key).catch(failWith('readFailed'))) ?? ''),
    write: (value) => secrets.set(key, JSON.stringify(value)).catch(failWith('saveFailed')),
    remove: () => secrets.remove(key).catch(failWith('saveFailed')),
  });
  return {
    tokens: secret('strava.tokens', tokensSchema),
    application: secret('strava.application', applicationSchema),
    pending: secret('strava.pending', pendingSchema),
  };
}
