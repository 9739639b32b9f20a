import FitParser, { type ParsedFit } from 'fit-file-parser';
import type { Job } from '../job';
import type { TrackPoint } from '../track/route';
import { fitChunks } from './fitChunks';
import { toTrackPoint, type TrackFile } from './trackFile';

/** Null where the decoder gives up, which it does by throwing or by calling back with a message. */
function decode(bytes: Uint8Array<ArrayBuffer>): ParsedFit | null {
  let decoded: ParsedFit | null = null;
  try {
    new FitParser().parse(bytes.buffer, (_message, data) => (decoded = data ?? null));
  } catch {
    return null;
  }
  return decoded;
}

/** Reads the record messages that have a position, from every file of a chain, up to any damage. */
export function* readFit(bytes: Uint8Array, chunkBytes?: number): Job<TrackFile> {
  const parts: TrackPoint[][] = [];
  let name: string | null = null;
  let damaged = false;
  let hasRecords = false;
  for (const chunk of fitChunks(bytes, chunkBytes)) {
    if (chunk.startsFile) parts.push([]);
    const part = parts[parts.length - 1];
    const decoded = decode(chunk.bytes);
    damaged ||= chunk.damaged || !decoded;
    if (typeof decoded?.course?.name === 'string') name ||= decoded.course.name.trim() || null;
    for (const record of decoded?.records ?? []) {
      hasRecords = true;
      const point = toTrackPoint(
        Number(record.position_lat ?? NaN),
        Number(record.position_long ?? NaN),
        Number(record.enhanced_altitude ?? record.altitude ?? NaN),
        record.timestamp instanceof Date ? record.timestamp.getTime() : NaN,
      );
      if (point) part.push(point);
    }
    yield chunk.progress;
  }
  return {
    format: 'fit',
    name,
    parts: parts.filter((part) => part.length > 0),
    damaged,
    emptyBecause: hasRecords ? 'noPositions' : damaged ? 'brokenFile' : 'noPoints',
  };
}
