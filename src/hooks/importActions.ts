import { router } from 'expo-router';
import type { IncomingFile } from '@/device/types';
import { failAs } from '@/lib/failure';
import { t } from '@/locales/i18n';
import type { Kept, Questions } from '@/services/importer';
import { app } from '@/startup/app';
import { closeRoute } from '@/stores/openRoute';
import { ask, askName, attempt, during, showProblem, showResults } from '@/stores/overlays';
import { routeShelf } from '@/stores/shelves';
import { describeFailure } from '@/utils/failureText';

export const questions: Questions = {
  name: (request) => askName({ title: t('importing.nameTitle'), ...request }),
  duplicate: ({ name }) =>
    ask({
      title: t('importing.duplicateTitle'),
      body: t('importing.duplicateBody', { name }),
      choices: [
        { value: 'replace', label: t('importing.replace'), tone: 'primary' },
        { value: 'keepBoth', label: t('importing.keepBoth') },
      ],
    }),
  during: (fileName, work) => during(t('importing.reading', { name: fileName ?? t('importing.file') }), work),
};

/** Lists a route that has just been stored, and opens it over the Routes tab. */
export function showKept(kept: Kept): void {
  if (kept.outcome === 'skipped') return;
  routeShelf.put(kept.route);
  closeRoute();
  if (router.canDismiss()) router.dismissAll();
  router.navigate(`/route/${kept.route.id}`);
}

async function importFiles(getFiles: () => Promise<IncomingFile[]>): Promise<void> {
  const files = await attempt(() => failAs('fileUnavailable', getFiles));
  const results = await app.importer.importFiles(files ?? [], questions);
  if (results.length > 1) {
    await routeShelf.load();
    await showResults(results);
  } else if (results[0]?.outcome === 'failed') {
    showProblem(describeFailure(results[0].error));
  } else if (results[0]) {
    showKept(results[0]);
  }
}

export const importChosenFiles = (): Promise<void> => importFiles(() => app.files.pick({ multiple: true }));

export const importOpenedFiles = (uris: string[]): Promise<void> => importFiles(async () => uris.map(app.files.open));
