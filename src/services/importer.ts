import type { IncomingFile, System } from '@/device/types';
import { codeOf, failAs, Failure } from '@/lib/failure';
import { MAX_FILE_BYTES, readRoute } from '@/lib/formats/readRoute';
import { buildRoute } from '@/lib/track/build';
import { cleanName, nameFromFile, numberedName } from '@/lib/track/names';
import type { RouteSummary } from '@/lib/track/route';
import { t } from '@/locales/i18n';
import type { Incoming, Library } from './library';
import { runJob, type Watch } from './runJob';

export interface NameRequest {
  name: string;
  /** The name inside the file, where it is another. */
  innerName: string | null;
  damaged: boolean;
  /** How many routes the file could be split into; 0 when it is one ride. */
  separable: number;
}

export interface NameAnswer {
  name: string;
  separately: boolean;
}

/** What an import asks of the rider. Null is "cancel". */
export interface Questions {
  name(request: NameRequest): Promise<NameAnswer | null>;
  duplicate(existing: RouteSummary): Promise<'replace' | 'keepBoth' | null>;
  /** Runs work that may take a while, with progress and a way to cancel. */
  during<T>(fileName: string | null, work: (watch: Watch) => Promise<T>): Promise<T>;
}

export type Kept = { outcome: 'saved' | 'replaced'; route: RouteSummary } | { outcome: 'skipped' };

export type ImportResult = (Kept | { outcome: 'failed'; error: unknown }) & {
  fileName: string | null;
  damaged?: boolean;
};

export interface Importer {
  /** Saves a track under `name()`, after asking about a duplicate. */
  keep(incoming: Incoming, name: () => Promise<string | null>, ask: Pick<Questions, 'duplicate'>): Promise<Kept>;
  /** One result for each route. One file's failure does not stop the others. */
  importFiles(files: readonly IncomingFile[], ask: Questions): Promise<ImportResult[]>;
}

export function createImporter({ library, system }: { library: Library; system: Pick<System, 'hash'> }): Importer {
  const keep: Importer['keep'] = async (incoming, name, ask) => {
    const existing = incoming.sourceRef === null ? undefined : await library.findBySource(incoming.sourceRef);
    const choice = existing ? await ask.duplicate(existing) : 'keepBoth';
    if (existing && choice === 'replace')
      return { outcome: 'replaced', route: await library.replace(existing, incoming) };
    const chosen = choice && (await name());
    return chosen ? { outcome: 'saved', route: await library.add(incoming, chosen) } : { outcome: 'skipped' };
  };

  async function read(file: IncomingFile, watch: Watch) {
    if (file.size > MAX_FILE_BYTES) throw new Failure('fileTooLarge');
    const bytes = await failAs('fileUnavailable', () => file.read());
    return { ...(await runJob(readRoute(bytes), watch)), hash: await system.hash(bytes) };
  }

  async function* importFile(file: IncomingFile, ask: Questions, isAlone: boolean): AsyncGenerator<ImportResult> {
    const {
      draft,
      separate,
      format: source,
      hash,
      damaged,
      ...found
    } = await ask.during(file.name, (watch) => read(file, watch));
    const innerName = cleanName(found.name ?? '');
    const name = nameFromFile(file.name ?? '') || innerName || t('routes.unnamed');
    const request = {
      name,
      innerName: innerName && innerName !== name ? innerName : null,
      damaged,
      separable: separate.length,
    };
    const about = { fileName: file.name, damaged };

    // Of several files, only one that may hold separate rides needs a question.
    const answer = separate.length > 0 ? await ask.name(request) : undefined;
    if (answer === null) return yield { ...about, outcome: 'skipped' };
    if (!answer?.separately) {
      const named = async () => answer?.name ?? (isAlone ? ((await ask.name(request))?.name ?? null) : name);
      return yield { ...about, ...(await keep({ draft, source, sourceRef: hash }, named, ask)) };
    }
    for (const [i, points] of separate.entries()) {
      const part = await ask.during(file.name, (watch) => runJob(buildRoute(points), watch));
      const incoming = { draft: part, source, sourceRef: `${hash}:${i + 1}` };
      yield { ...about, ...(await keep(incoming, async () => numberedName(answer.name, i + 1), ask)) };
    }
  }

  async function importFiles(files: readonly IncomingFile[], ask: Questions): Promise<ImportResult[]> {
    const results: ImportResult[] = [];
    let isCancelled = false;
    for (const file of files) {
      try {
        if (isCancelled) throw new Failure('cancelled');
        for await (const result of importFile(file, ask, files.length === 1)) results.push(result);
      } catch (error) {
        isCancelled = codeOf(error) === 'cancelled';
        results.push({ fileName: file.name, ...(isCancelled ? { outcome: 'skipped' } : { outcome: 'failed', error }) });
      } finally {
        file.release();
      }
    }
    return results;
  }

  return { keep, importFiles };
}
