import type { Direction, TrackPoint } from '../track/route';
import { escapeXml } from './gpxPieces';

interface GpxTrack {
  name: string;
  description?: string;
  points: readonly TrackPoint[];
  direction: Direction;
}

/** GPX 1.1. A reversed track leaves its times out, since they would run backwards. */
export function writeGpx({ name, description, points, direction }: GpxTrack): string {
  const forward = direction === 'forward';
  const rows = (forward ? points : [...points].reverse()).map(({ lat, lon, eleM, timeMs }) => {
    const ele = eleM === null ? '' : `<ele>${eleM.toFixed(1)}</ele>`;
    const time = timeMs === null || !forward ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
    return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${ele}${time}</trkpt>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Cycling Wind Route Planner" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeXml(name)}</name>`,
    ...(description ? [`    <desc>${escapeXml(description)}</desc>`] : []),
    '    <trkseg>',
    rows.join('\n'),
    '    </trkseg>',
    '  </trk>',
    '</gpx>\n',
  ].join('\n');
}
