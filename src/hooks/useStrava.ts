import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { codeOf } from '@/lib/failure';
import { stravaRef, type StravaApplication, type StravaItem, type StravaKind } from '@/lib/strava';
import { cleanName } from '@/lib/track/names';
import { t } from '@/locales/i18n';
import { app } from '@/startup/app';
import { attempt, confirm } from '@/stores/overlays';
import type { Loadable } from '@/stores/shelves';
import { questions, showKept } from './importActions';
import { useLoad } from './useLoad';

export type StravaStatus = Awaited<ReturnType<typeof app.strava.status>>;

/** Runs the consent flow first where it can. Backing out of that changes nothing. */
export async function openStrava(): Promise<void> {
  const mayOpen = await attempt(async () => {
    const status = await app.strava.status();
    return status === 'connected' || status === 'needsApplication' || app.strava.connect();
  });
  if (mayOpen) router.navigate('/strava');
}

interface StravaConnection {
  status: Loadable<StravaStatus>;
  recheck: () => void;
  /** False if the rider backed out, undefined after a failure. */
  connect: (application?: StravaApplication) => Promise<boolean | undefined>;
  disconnect: () => Promise<void>;
}

export function useStravaConnection(): StravaConnection {
  const [status, recheck] = useLoad(app.strava.status);
  return {
    status,
    recheck,
    async connect(application) {
      const connected = await attempt(async () => {
        if (application) await app.strava.setApplication(application);
        return app.strava.connect();
      });
      // After a failure the form stays, with what was typed.
      if (connected) recheck();
      return connected;
    },
    async disconnect() {
      const question = { title: t('strava.disconnectTitle'), body: t('strava.disconnectBody') };
      if (await confirm(t('strava.disconnect'), question)) await attempt(app.strava.disconnect).finally(recheck);
    },
  };
}

interface Page {
  items: StravaItem[];
  more: boolean;
}

interface StravaList {
  list: Loadable<Page>;
  retry: () => void;
  loadMore: () => Promise<void>;
  importItem: (item: StravaItem) => Promise<void>;
}

/** `onDisconnected` is called when Strava has ended the connection. */
export function useStravaList(kind: StravaKind, onDisconnected: () => void): StravaList {
  const noteEnd = useCallback(
    (error: unknown): never => {
      if (codeOf(error) === 'stravaReconnect') onDisconnected();
      throw error;
    },
    [onDisconnected],
  );
  const [first, retry] = useLoad(useCallback(() => app.strava.list(kind, 1).catch(noteEnd), [kind, noteEnd]));
  const [later, setLater] = useState<Page[]>([]);
  const pages = first.status === 'done' ? [first.value, ...later] : [];

  return {
    list:
      first.status === 'done'
        ? { status: 'done', value: { items: pages.flatMap(({ items }) => items), more: pages[pages.length - 1].more } }
        : first,
    retry,
    loadMore: () =>
      attempt(async () => setLater([...later, await app.strava.list(kind, pages.length + 1).catch(noteEnd)])),
    importItem: (item) =>
      attempt(async () => {
        const draft = await questions.during(item.name, (watch) => app.strava.track(item, watch)).catch(noteEnd);
        const name = async (): Promise<string> => cleanName(item.name) || t('routes.unnamed');
        showKept(await app.importer.keep({ draft, source: 'strava', sourceRef: stravaRef(item) }, name, questions));
      }),
  };
}
