import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { Failure } from '../failure';

/** A stretch of a GPX document that can be parsed by itself. It holds no comment or CDATA section. */
export interface GpxPiece {
  xml: string;
  /** The share of the file read so far. */
  progress: number;
  /** The document ended here without closing. */
  cutShort: boolean;
}

/** Marks an element that a piece reopens, as opposed to one that the file begins. */
export const REOPENED = 'reopened-by-reader';
export const PREFIX = String.raw`(?:[\w.-]+:)?`;

const PIECE_BYTES = 32 * 1024;
const COMMENT_OR_CDATA = /<!--[\s\S]*?(-->|$)|<!\[CDATA\[([\s\S]*?)(\]\]>|$)/g;
const POINT_START = new RegExp(String.raw`<${PREFIX}(trkpt|rtept|wpt)\s`, 'y');
const WHOLE_POINT_END = new RegExp(String.raw`</${PREFIX}(?:trkpt|rtept)\s*>|<${PREFIX}(?:trkpt|rtept)\s[^<>]*/>`, 'g');
const ROOT_START = new RegExp(String.raw`<${PREFIX}gpx[\s/>]`);
const ROOT_END = new RegExp(String.raw`</${PREFIX}gpx\s*>|<${PREFIX}gpx\b[^<>]*/>`);
const ANCESTORS: Record<string, string> = {
  trkpt: `<gpx><trk ${REOPENED}=""><trkseg ${REOPENED}="">`,
  rtept: `<gpx><rte ${REOPENED}="">`,
  wpt: '<gpx>',
};

export const escapeXml = (text: string): string =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Drops comments and turns CDATA into plain text, so that every "<" left begins a tag. One still open is held back. */
function unwrap(text: string): { plain: string; open: string } {
  let open = '';
  const plain = text.replace(COMMENT_OR_CDATA, (all, commentEnd?: string, cdata?: string, cdataEnd?: string) => {
    if (commentEnd || cdataEnd) return escapeXml(cdata ?? '');
    open = all;
    return '';
  });
  return { plain, open };
}

/** Where the last point of `xml` begins, and the elements that are open there. */
function lastPointStart(xml: string): { at: number; ancestors: string } | null {
  for (let at = xml.lastIndexOf('<'); at > 0; at = xml.lastIndexOf('<', at - 1)) {
    POINT_START.lastIndex = at;
    const match = POINT_START.exec(xml);
    if (match) return { at, ancestors: ANCESTORS[match[1]] };
  }
  return null;
}

function upToLastWholePoint(xml: string): string {
  let end = 0;
  for (const match of xml.matchAll(WHOLE_POINT_END)) end = match.index + match[0].length;
  return xml.slice(0, end);
}

/** Cuts a document just before a point, and reopens that point's ancestors at the start of the next piece. */
export function* gpxPieces(bytes: Uint8Array, pieceBytes = PIECE_BYTES): Generator<GpxPiece> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  let ancestors = '';
  let rest = '';
  for (let offset = 0; ;) {
    // Reading at least as much again as is waiting keeps the work linear where no cut can be made.
    const end = offset + Math.max(pieceBytes, rest.length);
    const isLast = end >= bytes.length;
    const { plain, open } = unwrap(rest + decoder.decode(bytes.subarray(offset, end), { stream: !isLast }));
    offset = end;

    if (!ancestors && /^\s*[^<\s]/.test(plain)) throw new Failure('notRouteFile');
    if (plain.includes('<!ENTITY')) throw new Failure('unsafeXml');
    const isGpx = ancestors !== '' || ROOT_START.test(plain);
    if (isLast) {
      if (!isGpx) throw new Failure('notRouteFile');
      const cutShort = !ROOT_END.test(plain);
      yield { xml: ancestors + (cutShort ? upToLastWholePoint(plain) : plain), progress: 1, cutShort };
      return;
    }
    const cut = isGpx ? lastPointStart(plain) : null;
    if (cut) {
      yield { xml: ancestors + plain.slice(0, cut.at), progress: offset / bytes.length, cutShort: false };
      ancestors = cut.ancestors;
    }
    rest = plain.slice(cut?.at ?? 0) + open;
  }
}
