/** Degrees north and east. */
export interface LatLon {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
/** The length of one degree of latitude. */
export const DEGREE_M = EARTH_RADIUS_M * RADIANS;

const { asin, atan2, cos, sin, sqrt } = Math;

/** Any angle as degrees from 0 up to 360. */
export const compassDeg = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Any angle as degrees from −180 to 180. Also the shorter way between two longitudes or two bearings. */
export const signedDeg = (degrees: number): number =>
  degrees >= -180 && degrees <= 180 ? degrees : compassDeg(degrees + 180) - 180;

/** False for NaN, for values off the globe, and for the 0, 0 that devices write before their first fix. */
export const isPosition = (lat: number, lon: number): boolean =>
  lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);

/** Great-circle distance in metres (haversine). */
export function metresBetween(from: LatLon, to: LatLon): number {
  const north = sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = sin(((to.lon - from.lon) * RADIANS) / 2);
  const h = north * north + cos(from.lat * RADIANS) * cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * asin(h < 1 ? sqrt(h) : 1);
}

/** Initial bearing in degrees clockwise from north, from 0 up to 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const east = (to.lon - from.lon) * RADIANS;
  return compassDeg(
    atan2(sin(east) * cos(toLat), cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(east)) / RADIANS,
  );
}

/** Where `distanceM` along a great circle leads. */
export function travel(from: LatLon, headingDeg: number, distanceM: number): LatLon {
  const arc = distanceM / EARTH_RADIUS_M;
  const heading = headingDeg * RADIANS;
  const fromLat = from.lat * RADIANS;
  const toLat = asin(sin(fromLat) * cos(arc) + cos(fromLat) * sin(arc) * cos(heading));
  const east = atan2(sin(heading) * sin(arc) * cos(fromLat), cos(arc) - sin(fromLat) * sin(toLat));
  return { lat: toLat / RADIANS, lon: signedDeg(from.lon + east / RADIANS) };
}

/** The place `share` of the way from one nearby point to another, also across the 180th meridian. */
export const between = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: signedDeg(from.lon + signedDeg(to.lon - from.lon) * share),
});
