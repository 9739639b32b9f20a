import type { Job } from '../job';
import type { TrackPoint } from '../track/route';
import { gpxPieces, REOPENED } from './gpxPieces';
import { LIFTED_RUN, liftPlainPoints, readDecimal, readTime } from './gpxPoints';
import { countPoints, toTrackPoint, type TrackFile } from './trackFile';
import { childText, parseXml, type XmlElement } from './xml';

/** One `trk` or `rte`. */
interface Path {
  name?: string;
  parts: TrackPoint[][];
}

interface Found {
  trk: Path[];
  rte: Path[];
  fileName?: string;
  hasWaypoints: boolean;
}

function addPoint(part: TrackPoint[], element: XmlElement): void {
  const point = toTrackPoint(
    readDecimal(element.attributes.lat),
    readDecimal(element.attributes.lon),
    readDecimal(childText(element, 'ele')),
    readTime(childText(element, 'time')),
  );
  if (point) part.push(point);
}

/** Garmin's planners keep the road between two route points in `gpxx:rpt` extensions. */
function addRoadPoints(part: TrackPoint[], element: XmlElement): void {
  for (const child of element.children) {
    if (child.name === 'rpt') addPoint(part, child);
    else addRoadPoints(part, child);
  }
}

function collect(found: Found, runs: TrackPoint[][], element: XmlElement): void {
  const { name, attributes, children } = element;
  const isNew = attributes[REOPENED] === undefined;
  switch (name) {
    case 'wpt':
      found.hasWaypoints = true;
      return;
    case 'trkpt':
    case 'rtept': {
      const part = found[name === 'trkpt' ? 'trk' : 'rte'].at(-1)?.parts.at(-1);
      if (!part) return;
      const run = runs[Number(attributes[LIFTED_RUN])];
      if (run) return run.forEach((point) => part.push(point));
      addPoint(part, element);
      if (name === 'rtept') addRoadPoints(part, element);
      return;
    }
    case 'gpx':
    case 'metadata':
      found.fileName ||= childText(element, 'name');
      break;
    case 'trk':
    case 'rte': {
      if (isNew) found[name].push({ parts: [[]] });
      const path = found[name].at(-1);
      if (path) path.name ||= childText(element, 'name');
      break;
    }
    case 'trkseg':
      if (isNew) found.trk.at(-1)?.parts.push([]);
      break;
    default:
      return;
  }
  for (const child of children) collect(found, runs, child);
}

const partsOf = (paths: Path[]): TrackPoint[][] =>
  paths.flatMap(({ parts }) => parts).filter((part) => part.length > 0);

/** Reads `trk/trkpt`, falling back to `rte/rtept`. */
export function* readGpx(bytes: Uint8Array, pieceBytes?: number): Job<TrackFile> {
  const found: Found = { trk: [], rte: [], hasWaypoints: false };
  let damaged = false;
  for (const { xml, progress, cutShort } of gpxPieces(bytes, pieceBytes)) {
    const { skeleton, runs } = liftPlainPoints(xml);
    for (const root of parseXml(skeleton)) collect(found, runs, root);
    damaged = cutShort;
    yield progress;
  }

  const trackPoints = countPoints(partsOf(found.trk));
  const paths = trackPoints >= 2 || trackPoints >= countPoints(partsOf(found.rte)) ? found.trk : found.rte;
  return {
    format: 'gpx',
    name: paths.find(({ parts }) => countPoints(parts) > 0)?.name || found.fileName || null,
    parts: partsOf(paths),
    damaged,
    emptyBecause: damaged ? 'brokenFile' : found.hasWaypoints ? 'onlyWaypoints' : 'noPoints',
  };
}
