import { DEGREE_M, RADIANS, signedDeg, type LatLon } from './sphere';

/** The smallest box around some places, by its middle, so that it may straddle the 180th meridian. */
export interface Bounds {
  centre: LatLon;
  latSpan: number;
  lonSpan: number;
}

/** A lone point or a straight road still gets about 200 m of surroundings. */
const MIN_SPAN_DEG = 200 / DEGREE_M;

export function boundsOf(places: readonly LatLon[]): Bounds {
  const origin = places[0].lon;
  let [south, north, west, east] = [90, -90, 0, 0];
  for (const { lat, lon } of places) {
    const offset = signedDeg(lon - origin);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (offset < west) west = offset;
    if (offset > east) east = offset;
  }
  return {
    centre: { lat: (south + north) / 2, lon: signedDeg(origin + (west + east) / 2) },
    latSpan: Math.max(north - south, MIN_SPAN_DEG),
    lonSpan: Math.max(east - west, MIN_SPAN_DEG),
  };
}

/** Turns a place into `[x, y]` on a flat drawing, north up. */
export type Projection = (place: LatLon) => [number, number];

/** Fits `bounds` into a drawing of the given size, undistorted, with `margin` left free on each side. */
export function fitBounds(
  { centre, latSpan, lonSpan }: Bounds,
  width: number,
  height: number,
  margin: number,
): Projection {
  const squeeze = Math.cos(centre.lat * RADIANS);
  const scale = Math.min((width - 2 * margin) / (lonSpan * squeeze), (height - 2 * margin) / latSpan);
  return ({ lat, lon }) => [
    width / 2 + signedDeg(lon - centre.lon) * squeeze * scale,
    height / 2 - (lat - centre.lat) * scale,
  ];
}
