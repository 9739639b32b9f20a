/** A self-contained FIT file that holds a stretch of a larger one. */
export interface FitChunk {
  bytes: Uint8Array<ArrayBuffer>;
  /** True for the first stretch of each file in a chain. */
  startsFile: boolean;
  /** The data breaks off after this stretch. */
  damaged: boolean;
  /** The share of the whole input read so far. */
  progress: number;
}

const CHUNK_BYTES = 16 * 1024;
const CRC_BYTES = 2;
const DATA_SIZE_AT = 4;
const SIGNATURE_AT = 8;
const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;
const TIMESTAMP_FIELD = 253;

export const startsFit = (bytes: Uint8Array, at = 0): boolean =>
  (bytes[at] === 12 || bytes[at] === 14) &&
  String.fromCharCode(...bytes.subarray(at + SIGNATURE_AT, at + SIGNATURE_AT + 4)) === '.FIT';

/** The layout of one local message type. */
interface Definition {
  bytes: Uint8Array;
  messageBytes: number;
  /** What a compressed-timestamp header saves by leaving the leading timestamp out. */
  timestampBytes: number;
}

/** Null where the bytes at `at` are no whole definition. */
function readDefinition(data: Uint8Array, at: number): Definition | null {
  if (data[at + 1] !== 0 || !(data[at + 2] <= 1)) return null;
  let end = at + 5;
  let messageBytes = 1;
  for (let lists = data[at] & DEVELOPER_FIELDS ? 2 : 1; lists > 0; lists--) {
    for (let fields = data[end++]; fields > 0; fields--, end += 3) messageBytes += data[end + 1];
  }
  if (end > data.length) return null;
  return {
    bytes: data.subarray(at, end),
    messageBytes,
    timestampBytes: data[at + 6] === TIMESTAMP_FIELD ? data[at + 7] : 0,
  };
}

function wrap(header: Uint8Array, body: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const dataBytes = body.reduce((sum, part) => sum + part.length, 0);
  const file = new Uint8Array(header.length + dataBytes + CRC_BYTES);
  [header, ...body].reduce((at, part) => (file.set(part, at), at + part.length), 0);
  new DataView(file.buffer).setUint32(DATA_SIZE_AT, dataBytes, true);
  return file;
}

/**
 * Walks the record framing of a FIT input without decoding a field, and cuts it into small files of whole records,
 * each with the definitions in force. The decoder then never meets a chain, a wrong data size or half a record, and
 * never works long at a stretch.
 */
export function* fitChunks(input: Uint8Array, chunkBytes = CHUNK_BYTES): Generator<FitChunk> {
  for (let fileAt = 0; startsFit(input, fileAt);) {
    const header = input.subarray(fileAt, fileAt + input[fileAt]);
    const dataAt = fileAt + header.length;
    const declared = new DataView(input.buffer, input.byteOffset + fileAt).getUint32(DATA_SIZE_AT, true);
    // A device that dies mid-ride leaves the size at 0.
    const data = input.subarray(dataAt, declared > 0 ? dataAt + declared : input.length);
    const definitions: Definition[] = [];

    let [at, broken] = [0, false];
    do {
      const from = at;
      const inForce = definitions.flatMap((definition) => [definition.bytes]);
      // A compressed timestamp builds on the one before, so a chunk should not begin with it.
      while (!broken && at < data.length && (at - from < chunkBytes || data[at] & COMPRESSED_TIME)) {
        const head = data[at];
        let size = NaN;
        if (head & COMPRESSED_TIME) {
          const definition = definitions[(head >> 5) & 3];
          if (definition) size = definition.messageBytes - definition.timestampBytes;
        } else if (head & DEFINITION) {
          const definition = readDefinition(data, at);
          if (definition) size = (definitions[head & 15] = definition).bytes.length;
        } else if (!(head & DEVELOPER_FIELDS)) {
          size = definitions[head & 15]?.messageBytes;
        }
        if (at + size <= data.length) at += size;
        else broken = true;
      }
      yield {
        bytes: wrap(header, [...inForce, data.subarray(from, at)]),
        startsFile: from === 0,
        damaged: broken || (at === data.length && data.length !== declared),
        progress: (dataAt + at) / input.length,
      };
    } while (!broken && at < data.length);
    const end = dataAt + data.length;
    fileAt = startsFit(input, end) ? end : end + CRC_BYTES;
  }
}
