import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import type { IncomingFile, OutgoingFile } from '@/device/types';
import { failAs, Failure } from '@/lib/failure';
import type { Settings } from '@/lib/settings';
import { isPieceOf, labelSchema, type Parcel } from '@/storage/archive';
import { MAX_VALUE_LENGTH } from '@/storage/disk';
import { checksum, parseJson, unwrap, wrap } from '@/storage/envelope';
import { settingsSchema } from '@/storage/schemas';

const APP = 'cycling-wind-route-planner';
const PART_BYTES = 64 * 1024;
/** A line is one stored value, and a few characters more at most. */
const MAX_LINE_LENGTH = 2 * MAX_VALUE_LENGTH;
/** Enough of a line to hold the checksum with which a piece begins. */
const PIECE_MARK_LENGTH = 12;

const headerSchema = z.object({ backupOf: z.literal(APP) });
const recordSchema = z.object({ label: labelSchema, pieces: z.int().min(0) });
const settingsLineSchema = z.object({ settings: settingsSchema.nullable() });

/** Each piece has a checksum of its own, so the file's takes in only that. */
const addLine = (sum: number, line: string): number =>
  checksum(line.startsWith('[') ? line.slice(0, PIECE_MARK_LENGTH) : line, sum);
const footerOf = (sum: number): string => JSON.stringify({ checksum: sum });

export interface BackupWriter {
  add(parcel: Parcel): void;
  end(settings: Settings | null): void;
}

/** Writes JSON Lines: a header, each record followed by its pieces, the settings, and a checksum of it all. */
export function writeBackup(file: OutgoingFile): BackupWriter {
  let sum = 0;
  function append(lines: string[]): void {
    sum = lines.reduce(addLine, sum);
    file.append(`${lines.join('\n')}\n`);
  }

  append([wrap(headerSchema, { backupOf: APP })]);
  return {
    add: ({ label, pieces }) => append([JSON.stringify({ label, pieces: pieces.length }), ...pieces]),
    end(settings) {
      append([JSON.stringify({ settings })]);
      append([footerOf(sum)]);
    },
  };
}

/** Returns a function that gives the next line that is not blank, or '' at the end. An endless line is cut. */
function linesOf(file: IncomingFile, onPart: (share: number) => Promise<void>): () => Promise<string> {
  const decoder = new TextDecoder();
  let offset = 0;
  let text = '';

  return async () => {
    for (;;) {
      text = text.trimStart();
      const end = text.indexOf('\n');
      if (end >= 0 || offset >= file.size || text.length > MAX_LINE_LENGTH) {
        const line = end >= 0 ? text.slice(0, end) : text;
        text = text.slice(line.length);
        return line.trimEnd();
      }
      const length = Math.min(PART_BYTES, file.size - offset);
      const bytes = await failAs('fileUnavailable', () => file.readPart(offset, length));
      if (bytes.length === 0) throw new Failure('fileUnavailable');
      offset += bytes.length;
      text += decoder.decode(bytes, { stream: offset < file.size });
      await onPart(offset / file.size);
    }
  };
}

/** Hands over each record and returns the settings. Only when it returns is the whole file known to be sound. */
export async function readBackup(
  file: IncomingFile,
  take: (parcel: Parcel) => Promise<void>,
  onPart: (share: number) => Promise<void>,
): Promise<Settings | null> {
  const nextLine = linesOf(file, onPart);
  let sum = 0;
  async function next(): Promise<string> {
    const line = await nextLine();
    sum = addLine(sum, line);
    return line;
  }

  const header = await next();
  if (!headerSchema.safeParse(parseJson(header)).success) throw new Failure('notBackup');
  if (unwrap(headerSchema, header) === 'newerFormat') throw new Failure('newerFormat');

  for (;;) {
    const json = parseJson(await next());
    const record = recordSchema.safeParse(json).data;
    if (!record) {
      const last = settingsLineSchema.safeParse(json).data;
      if (!last || (await nextLine()) !== footerOf(sum) || (await nextLine())) throw new Failure('brokenBackup');
      return last.settings;
    }
    const pieces = [];
    while (pieces.length < record.pieces) {
      const piece = await next();
      if (!isPieceOf(record.label.kind, piece)) throw new Failure('brokenBackup');
      pieces.push(piece);
    }
    await take({ label: record.label, pieces });
  }
}
