import type { TrackPoint } from '@/lib/track/route';

export const utf8 = (text: string): Uint8Array<ArrayBuffer> => new TextEncoder().encode(text);

const SENSORS = (i: number): string => `
        <extensions>
          <ns3:TrackPointExtension>
            <ns3:atemp>${14 + (i % 7)}.0</ns3:atemp>
            <ns3:hr>${110 + (i % 50)}</ns3:hr>
            <ns3:cad>${70 + (i % 25)}</ns3:cad>
          </ns3:TrackPointExtension>
        </extensions>`;

/** One `trkpt` for each point, laid out as Garmin Connect does. */
export const gpxPoints = (points: readonly TrackPoint[], { tag = 'trkpt', extensions = false } = {}): string =>
  points
    .map(({ lat, lon, eleM, timeMs }, i) => {
      const ele = eleM === null ? '' : `\n        <ele>${eleM.toFixed(1)}</ele>`;
      const time = timeMs === null ? '' : `\n        <time>${new Date(timeMs).toISOString()}</time>`;
      const body = `${ele}${time}${extensions ? SENSORS(i) : ''}`;
      return `      <${tag} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${body}\n      </${tag}>\n`;
    })
    .join('');

export const gpxDocument = (body: string): string => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tests" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
${body}
</gpx>
`;

/** A GPX document of one track, with a segment for each list of points. `name` is written as given, unescaped. */
export function gpxText(segments: readonly TrackPoint[][], { name = 'Lakes', extensions = false } = {}): string {
  const body = segments.map((points) => `    <trkseg>\n${gpxPoints(points, { extensions })}    </trkseg>\n`).join('');
  return gpxDocument(`  <trk>\n    <name>${name}</name>\n${body}  </trk>`);
}

export const gpxBytes = (points: TrackPoint[], options?: Parameters<typeof gpxText>[1]): Uint8Array<ArrayBuffer> =>
  utf8(gpxText([points], options));

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
export const FIT_HEADER_BYTES = 14;

const littleEndian = (value: number, size: number): number[] =>
  Array.from({ length: size }, (_, i) => (value >>> (8 * i)) & 0xff);

function withCrc(bytes: number[]): number[] {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  }
  return bytes.concat(littleEndian(crc, 2));
}

type FitField = [number: number, size: number, baseType: number];

const definition = (local: number, global: number, fields: FitField[]): number[] => [
  0x40 | local,
  0,
  0,
  ...littleEndian(global, 2),
  fields.length,
  ...fields.flat(),
];

/** Time, latitude, longitude, altitude, distance, speed, heart rate and cadence. */
const RECORD: FitField[] = [
  [253, 4, 0x86],
  [0, 4, 0x85],
  [1, 4, 0x85],
  [2, 2, 0x84],
  [5, 4, 0x86],
  [6, 2, 0x84],
  [3, 1, 2],
  [4, 1, 2],
];

const semicircles = (degrees: number): number[] =>
  littleEndian(Number.isNaN(degrees) ? 0x7fffffff : Math.round((degrees * 2 ** 31) / 180), 4);

/**
 * A FIT file of record messages, written from the protocol. A coordinate of NaN is left unset, and points without a time
 * are a second apart. With `compressed`, most records carry their time in the header.
 */
export function fitBytes(
  points: readonly TrackPoint[],
  { name = '', compressed = false } = {},
): Uint8Array<ArrayBuffer> {
  const text = [...utf8(name), 0];
  const course = name ? [...definition(2, 31, [[5, text.length, 7]]), 2, ...text] : [];
  const records = points.flatMap(({ lat, lon, eleM, timeMs }, i) => {
    const seconds = Math.round(((timeMs ?? Date.UTC(2026, 5, 1) + i * 1000) - FIT_EPOCH_MS) / 1000);
    return [
      ...(compressed && i % 5 > 0 ? [0xa0 | (seconds & 31)] : [0, ...littleEndian(seconds, 4)]),
      ...semicircles(lat),
      ...semicircles(lon),
      ...littleEndian(eleM === null ? 0xffff : Math.round((eleM + 500) * 5), 2),
      ...littleEndian(i * 700, 4),
      ...littleEndian(7000, 2),
      ...[110 + (i % 50), 70 + (i % 25)],
    ];
  });
  const data = [course, definition(0, 20, RECORD), definition(1, 20, RECORD.slice(1)), records].flat();
  const header = withCrc([
    FIT_HEADER_BYTES,
    0x20,
    ...littleEndian(2100, 2),
    ...littleEndian(data.length, 4),
    ...utf8('.FIT'),
  ]);
  return Uint8Array.from(withCrc(header.concat(data)));
}
