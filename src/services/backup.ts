import { format } from 'date-fns/format';
import type { Clock, Files, IncomingFile } from '@/device/types';
import { failAs } from '@/lib/failure';
import { lerp } from '@/lib/math';
import type { Storage } from '@/storage/storage';
import { readBackup, writeBackup } from './backupFile';
import { breathe, stopIfCancelled, type Watch } from './runJob';

/** Reading a file does not give the thread back by itself, so it is given back at least this often. */
const BREATHE_EVERY_MS = 30;
/** Checking a file takes about this share of restoring it. */
const CHECK_SHARE = 0.3;

export interface Backup {
  /** Writes all routes, rides and settings to one file and shares it. Unreadable items are `skipped`. */
  export(watch?: Watch): Promise<{ routes: number; rides: number; skipped: number }>;
  /** All or nothing. Where the phone's own record is as new, newer or unreadable, it is `kept`. */
  restore(file: IncomingFile, watch?: Watch): Promise<{ routes: number; rides: number; kept: number }>;
}

interface Parts {
  storage: Pick<Storage, 'archive'>;
  files: Pick<Files, 'create'>;
  clock: Clock;
}

/** Reports the progress of the part of the work that lies between two shares, and stops it if it was cancelled. */
function reporter({ signal, onProgress }: Watch, from: number, to: number): (share: number) => Promise<void> {
  let breathedAtMs = performance.now();
  return async (share) => {
    onProgress?.(lerp(from, to, share));
    if (performance.now() - breathedAtMs >= BREATHE_EVERY_MS) {
      await breathe();
      breathedAtMs = performance.now();
    }
    stopIfCancelled(signal);
  };
}

export function createBackup({ storage: { archive }, files, clock }: Parts): Backup {
  return {
    export: (watch = {}) =>
      failAs('saveFailed', async () => {
        const file = files.create(`wind-routes-${format(clock.now(), 'yyyy-MM-dd')}.jsonl`, 'application/octet-stream');
        try {
          const writer = writeBackup(file);
          const report = reporter(watch, 0, 1);
          const { settings, ...counts } = await archive.read((parcel, share) => {
            writer.add(parcel);
            return report(share);
          });
          writer.end(settings);
          await file.share();
          return counts;
        } catch (error) {
          file.abandon();
          throw error;
        }
      }),

    async restore(file, watch = {}) {
      await readBackup(file, async () => {}, reporter(watch, 0, CHECK_SHARE));
      return archive.merge((add) => readBackup(file, add, reporter(watch, CHECK_SHARE, 1)));
    },
  };
}
