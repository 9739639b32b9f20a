import { DOMParser, type Element } from '@xmldom/xmldom';
import FitParser from 'fit-file-parser';
import type { TrackPoint } from '@/lib/track/route';

// Readers that take a file in one piece and share no code with the app's, to hold those to.

const isPlaced = ({ lat, lon }: TrackPoint) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
const height = (m: number) => (m > -450 && m < 9000 ? m : null);
const number = (text?: string | null) => (text?.trim() ? Number(text) : NaN);

const childrenOf = (parent: Element, name: string) =>
  [...parent.childNodes].filter((node): node is Element => node.localName === name);

function pointOf(element: Element): TrackPoint {
  const [ele, time] = ['ele', 'time'].map((name) => childrenOf(element, name)[0]?.textContent?.trim());
  const timeMs = Date.parse(/T[\d:.]+$/.test(time ?? '') ? `${time}Z` : (time ?? ''));
  return {
    lat: number(element.getAttribute('lat')),
    lon: number(element.getAttribute('lon')),
    eleM: height(number(ele)),
    timeMs: timeMs > 0 ? timeMs : null,
  };
}

/** The segments of a GPX document by a DOM parser, or its routes where it has no track. */
export function wholeGpx(xml: string): TrackPoint[][] {
  const xmlns = Object.fromEntries([...xml.matchAll(/<(\w+):/g)].map(([, prefix]) => [prefix, `urn:${prefix}`]));
  const root = new DOMParser({ xmlns, onError() {} }).parseFromString(xml.trim(), 'text/xml').documentElement!;
  const clean = (parts: Element[][]) =>
    parts.map((part) => part.map(pointOf).filter(isPlaced)).filter((part) => part.length > 0);
  const tracks = clean(
    childrenOf(root, 'trk')
      .flatMap((trk) => childrenOf(trk, 'trkseg'))
      .map((segment) => childrenOf(segment, 'trkpt')),
  );
  const routes = childrenOf(root, 'rte').map((rte) =>
    childrenOf(rte, 'rtept').flatMap((point) => [point, ...point.getElementsByTagNameNS('*', 'rpt')]),
  );
  return tracks.length > 0 ? tracks : clean(routes);
}

export async function wholeFit(bytes: Uint8Array<ArrayBuffer>): Promise<TrackPoint[]> {
  const files = await new FitParser().parseFilesAsync(bytes.buffer);
  return files
    .flatMap(({ records }) => records ?? [])
    .map((record) => ({
      lat: record.position_lat ?? NaN,
      lon: record.position_long ?? NaN,
      eleM: height(record.enhanced_altitude ?? record.altitude ?? NaN),
      timeMs: record.timestamp ? new Date(record.timestamp).getTime() : null,
    }))
    .filter(isPlaced);
}
