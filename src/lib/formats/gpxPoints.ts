import type { TrackPoint } from '../track/route';
import { PREFIX } from './gpxPieces';
import { toTrackPoint } from './trackFile';

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

/** NaN for anything but a decimal number, which `Number` alone would not give for "" or "0x1F". */
export function readDecimal(text = ''): number {
  const decimal = text.trim().replace(',', '.');
  return DECIMAL.test(decimal) ? Number(decimal) : NaN;
}

/** GPX times are UTC, also where a writer left the zone out. */
export function readTime(text?: string): number {
  if (text === undefined) return NaN;
  return Date.parse(text.endsWith('Z') || /[+-]\d\d:?\d\d$/.test(text) ? text : `${text}Z`);
}

/** The attribute by which a stand-in element names its run of lifted points. */
export const LIFTED_RUN = 'lifted-by-reader';

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const IGNORED_TAG = String.raw`[^<]*<(?!/?${PREFIX}(?:ele|time|rpt|trkpt|rtept|trkseg|trk|rte|gpx)\b)`;
const PLAIN_POINT = new RegExp(
  String.raw`\s*<${PREFIX}(trkpt|rtept)\s+(lat|lon)=["'](${NUMBER})["']\s+(?!\2)(?:lat|lon)=["'](${NUMBER})["']\s*` +
    String.raw`(?:/>|>(?:\s*<${PREFIX}ele>(${NUMBER})</${PREFIX}ele>)?(?:\s*<${PREFIX}time>([\w:.+-]*)</${PREFIX}time>)?` +
    String.raw`(?:${IGNORED_TAG}){0,80}[^<]*</${PREFIX}\1>)`,
  'y',
);
const POINT_START = new RegExp(String.raw`<${PREFIX}(?:trkpt|rtept)\s`, 'g');

/**
 * Nearly all of a GPX file is points written in one plain way, and building a tree for each is what makes XML readers
 * slow. This lifts every run of such points out, leaving one stand-in element. The XML parser gets all else: the
 * structure, the names, and any point that is unusual in the least.
 */
export function liftPlainPoints(xml: string): { skeleton: string; runs: TrackPoint[][] } {
  const runs: TrackPoint[][] = [];
  let skeleton = '';
  let copied = 0;
  POINT_START.lastIndex = 0;
  for (let start = POINT_START.exec(xml); start; start = POINT_START.exec(xml)) {
    PLAIN_POINT.lastIndex = start.index;
    let match = PLAIN_POINT.exec(xml);
    if (!match) continue;
    const tag = match[1];
    const run: TrackPoint[] = [];
    skeleton += `${xml.slice(copied, start.index)}<${tag} ${LIFTED_RUN}="${runs.push(run) - 1}"/>`;
    for (; match?.[1] === tag; match = PLAIN_POINT.exec(xml)) {
      const latFirst = match[2] === 'lat';
      const point = toTrackPoint(+match[latFirst ? 3 : 4], +match[latFirst ? 4 : 3], +match[5], readTime(match[6]));
      if (point) run.push(point);
      copied = PLAIN_POINT.lastIndex;
    }
    POINT_START.lastIndex = copied;
  }
  return { skeleton: skeleton + xml.slice(copied), runs };
}
