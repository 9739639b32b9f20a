import { measureLine } from '@/lib/geo/line';
import { bearingDeg, between, metresBetween, travel, type LatLon } from '@/lib/geo/sphere';
import { serve, type Answer, type StandIn } from './server';

const STEPS_PER_LEG = 60;

export const brouterTrack = (coordinates: number[][]): Answer => {
  const lengthM = measureLine(coordinates.map(([lon, lat]) => ({ lat, lon }))).lengthM;
  const properties = { creator: 'stand-in', 'track-length': String(Math.round(lengthM)) };
  const feature = { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
  const end = { type: 'Feature', geometry: { type: 'Point', coordinates: coordinates.at(-1) } };
  return {
    headers: { 'Content-Type': 'application/vnd.geo+json' },
    body: { type: 'FeatureCollection', features: [feature, end] },
  };
};

interface Options {
  /** How much longer a road is than the straight line. */
  detour?: number;
  /** Where a waypoint meets the road, or null where there is none. */
  snap?: (waypoint: LatLon) => LatLon | null;
}

/** Its roads zigzag from waypoint to waypoint, over gentle hills. */
export function startBRouter({ detour = 1.3, snap = (waypoint) => waypoint }: Options = {}): Promise<StandIn> {
  function road(from: LatLon, to: LatLon): LatLon[] {
    const asideM = (metresBetween(from, to) / STEPS_PER_LEG) * Math.sqrt(detour ** 2 - 1);
    // The same side from either end, so that the way back is the way out.
    const sideDeg = from.lat + from.lon < to.lat + to.lon ? bearingDeg(from, to) + 90 : bearingDeg(to, from) + 90;
    return Array.from({ length: STEPS_PER_LEG }, (_, i) =>
      travel(between(from, to, (i + 1) / STEPS_PER_LEG), sideDeg, i % 2 ? 0 : asideM),
    );
  }

  return serve(({ path, query }) => {
    if (path !== '/brouter' || !query.lonlats || !query.profile) return { status: 404 };
    const asked = query.lonlats.split(/[|;]/).map((pair) => pair.split(',').map(Number));
    const settings = Object.keys(query).filter((name) => name.startsWith('profile:'));
    const numbers = [...asked.flat(), ...settings.map((name) => Number(query[name]))];
    if (!['trekking', 'fastbike'].includes(query.profile) || asked.length < 2 || numbers.some(Number.isNaN))
      return { status: 500 };
    if (query.format !== 'geojson') return { body: '<gpx/>' };

    const snapped = asked.map(([lon, lat]) => snap({ lat, lon }));
    const lost = snapped.indexOf(null);
    if (lost >= 0)
      return { status: 400, body: `${lost ? `via${lost}` : 'from'}-position not mapped in existing datafile\n` };
    const stops = snapped.filter((stop) => stop !== null);
    const track = [stops[0], ...stops.slice(1).flatMap((stop, i) => road(stops[i], stop))];
    return brouterTrack(track.map(({ lat, lon }) => [lon, lat, 200 + 60 * Math.sin(80 * lat + 50 * lon)]));
  });
}
