import fc from 'fast-check';
import { gpxDocument, gpxPoints, gpxText, utf8 } from '@tests/support/files';
import { winding } from '@tests/support/tracks';
import { wholeGpx } from '@tests/support/wholeReaders';
import { finish } from '../job';
import { readGpx } from './readGpx';

const read = (file: string | Uint8Array, pieceBytes?: number) =>
  finish(readGpx(typeof file === 'string' ? utf8(file) : file, pieceBytes));
const track = (points: string, name = '') => gpxDocument(`<trk>${name}<trkseg>${points}</trkseg></trk>`);
const lats = (xml: string) => read(xml).parts.map((part) => part.map(({ lat }) => lat));

const NAME = 'Münster à vélo';
const PLAIN = track(
  `
  <trkpt lat="48.5" lon="11.25"><ele>520.5</ele><time>2026-06-01T09:00:00Z</time></trkpt>
  <trkpt lat="-48.75" lon="-11.5"><ele>-3</ele><time>2026-06-01T09:00:07Z</time></trkpt>
`,
  `<name>${NAME}</name>`,
);
const declaring = (encoding: string) => PLAIN.replace('UTF-8', encoding);
const bytes = (text: string, encoding: BufferEncoding) => Buffer.from(text, encoding);

test.each<[string, string | Uint8Array]>([
  ['plainly', PLAIN],
  ['with a byte order mark', `\ufeff${PLAIN}`],
  ['in UTF-16 LE', bytes(`\ufeff${declaring('UTF-16')}`, 'utf16le')],
  ['in UTF-16 BE', bytes(`\ufeff${declaring('UTF-16')}`, 'utf16le').swap16()],
  ['in Latin-1', bytes(declaring('ISO-8859-1'), 'latin1')],
  ['with CRLF', PLAIN.replaceAll('\n', '\r\n')],
  ['on one line', PLAIN.replace(/\n\s*/g, '')],
  ['after white space', `\n  ${PLAIN}`],
  ['with no declaration', PLAIN.replace(/<\?.*\?>/, '')],
  ['with a doctype', PLAIN.replace('<gpx', '<!DOCTYPE gpx SYSTEM "gpx.dtd"><gpx')],
  ['with prefixes', PLAIN.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
  ['with single quotes', PLAIN.replaceAll('"', "'")],
  ['with lon first', PLAIN.replace(/(lat=\S+) (lon="[^"]+")/g, '$2 $1')],
  ['with other attributes', PLAIN.replaceAll('<trkpt', '<trkpt flat="1" id="a>b"')],
  ['with spaces in tags', PLAIN.replace(/(lat|lon)=/g, '\n$1 = ').replace(/(?<=\w|")>/g, ' >')],
  ['with padded values', PLAIN.replace(/<(ele|time|name)>([^<]*)/g, '<$1>\n $2 ')],
  ['with time before height', PLAIN.replace(/(<ele>.*<\/ele>)(<time>.*<\/time>)/g, '$2$1')],
  ['with comments', PLAIN.replaceAll('<ele>', '<!-- </trkpt><trkpt lat="1" lon="1"> --><ele>')],
  ['with CDATA', PLAIN.replace(/<(ele|time|name)>([^<]*)/g, '<$1><![CDATA[$2]]>')],
  ['with numeric entities', PLAIN.replace('ü', '&#252;').replace('à', '&#xE0;')],
  ['with exponents and signs', PLAIN.replace('48.5', '+4.85E1').replace('520.5', '5.205e2')],
  ['with decimal commas', PLAIN.replace(/(\d\d)\.(\d)/g, '$1,$2')],
  ['with times in a zone', PLAIN.replace(/T09:(.....)Z/g, 'T11:$1+02:00')],
  ['with times in no zone', PLAIN.replaceAll('Z<', '<')],
  ['with a height in an extension', PLAIN.replaceAll('</trkpt>', '<extensions><x:ele>1</x:ele></extensions></trkpt>')],
  ['as a route', PLAIN.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
])('a route saved %s reads the same', (_, file) => {
  for (const pieceBytes of [undefined, 7]) {
    expect(read(file, pieceBytes)).toMatchObject({
      name: NAME,
      damaged: false,
      parts: [
        [
          { lat: 48.5, lon: 11.25, eleM: 520.5, timeMs: Date.UTC(2026, 5, 1, 9) },
          { lat: -48.75, lon: -11.5, eleM: -3, timeMs: Date.UTC(2026, 5, 1, 9, 0, 7) },
        ],
      ],
    });
  }
});

test.each([
  ['007', '007'],
  ['1e3', '1e3'],
  ['true', 'true'],
  ['A &amp; B &lt;3 &amp;lt;', 'A & B <3 &lt;'],
  ['<![CDATA[<b>A &amp; B</b> <!-- 山 -->]]>', '<b>A &amp; B</b> <!-- 山 -->'],
  ['Fish & chips', 'Fish & chips'],
  [' ', null],
])('the name %s stays text', (written, name) => expect(read(PLAIN.replace(NAME, written)).name).toBe(name));

test("the name is the track's, then the file's, and never a waypoint's or the author's", () => {
  const head =
    '<metadata><author><name>Ann</name></author><name>File</name></metadata><wpt lat="1" lon="1"><name>Café</name></wpt>';
  const xml = PLAIN.replace('<trk>', `${head}<trk>`);
  expect(read(xml).name).toBe(NAME);
  expect(read(xml.replace(NAME, '')).name).toBe('File');
});

test.each([
  'lat="" lon="9"',
  'lat="abc" lon="9"',
  'lat="9x" lon="9"',
  'lat="0x10" lon="9"',
  'lat="NaN" lon="9"',
  'lon="9"',
  'lat="9" lat="9"',
  'lat="91" lon="9"',
  'lat="9" lon="-181"',
  'lat="0" lon="0.0"',
])('a point at %s is skipped', (position) => {
  expect(lats(track(`<trkpt lat="1" lon="1"/><trkpt ${position}/><trkpt lat="2" lon="0"/>`))).toEqual([[1, 2]]);
});

test.each(['<ele/>', '<ele></ele>', '<ele>n/a</ele>', '<ele>-32768</ele>', '<time></time>', '<time>soon</time>'])(
  'a point with %s keeps its place',
  (body) => {
    const { parts } = read(track(`<trkpt lat="1" lon="2">${body}</trkpt>`));
    expect(parts).toEqual([[{ lat: 1, lon: 2, eleM: null, timeMs: null }]]);
  },
);

test('a track wins over a route, unless it is no line', () => {
  const route = '<rte><rtept lat="7" lon="1"/><rtept lat="8" lon="1"/><rtept lat="9" lon="1"/></rte><trk>';
  expect(lats(PLAIN.replace('<trk>', route))).toEqual([[48.5, -48.75]]);
  expect(lats(track('<trkpt lat="1" lon="1"/>').replace('<trk>', route))).toEqual([[7, 8, 9]]);
});

test("a Garmin route's road points are followed", () => {
  const road =
    '<extensions><gpxx:RoutePointExtension><gpxx:rpt lat="2" lon="1"/><gpxx:rpt lat="3" lon="1"/></gpxx:RoutePointExtension></extensions>';
  const xml = gpxDocument(`<rte><rtept lat="1" lon="1">${road}</rtept><rtept lat="4" lon="1"/></rte>`);
  expect(lats(xml)).toEqual([[1, 2, 3, 4]]);
});

test('a file cut short gives its whole points and says so', () => {
  const xml = gpxText([winding(1000, 10)]);
  const file = read(xml.slice(0, xml.lastIndexOf('<ele>') + 6));
  expect([file.parts[0].length, file.damaged]).toEqual([9, true]);
});

test.each([
  ['entity expansion', PLAIN.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]><gpx')],
  ['an entity declared late', track(`${gpxPoints(winding(4000, 400))}<!DOCTYPE gpx [<!ENTITY a "a">]>`)],
  ['deep nesting', track('<a>'.repeat(100_000))],
  ['deep nesting inside a point', track(`<trkpt lat="1" lon="1">${'<a>'.repeat(100_000)}</trkpt>`)],
  ['points nested in points', track('<trkpt lat="1" lon="1">'.repeat(100_000))],
])('%s is refused', (_, xml) => expect(() => read(xml)).toThrow('unsafeXml'));

test.each([
  ['spaces in a point', `<trkpt lat="1" lon="1">${' '.repeat(500_000)}<ele>+1</ele></trkpt>`],
  ['digits in a height', `<trkpt lat="1" lon="1"><ele>${'1'.repeat(500_000)}m</ele></trkpt>`],
  ['spaces in a tag', `<trkpt lat="1" lon="1"${' '.repeat(500_000)}x></trkpt>`],
  ['a comment', `<trkpt lat="1" lon="1"/><!--${'<trkpt '.repeat(100_000)}-->`],
])('half a megabyte of %s is read, with no hang', (_, point) => expect(lats(track(point))).toEqual([[1]]));

test('pieces of any size equal a whole-document parse by a DOM parser', () => {
  const degrees = fc.oneof(
    fc.integer({ min: -9500, max: 9500 }).map((n) => `${n / 100}`),
    fc.constantFrom('', '0', '1e1', ' 5 '),
  );
  const filler = fc.constantFrom(
    '',
    '\n  ',
    '<!-- <trkpt lat="1" lon="1"/> -->',
    '<desc>é山🚲 &lt;trkpt&gt;</desc>',
    '<cmt><![CDATA[</trkseg><trkpt lat="2" lon="2"/>]]></cmt>',
    '<extensions><x:hr a="1">90</x:hr><x:time>5</x:time></extensions>',
  );
  const ele = fc.constantFrom('', '<ele>12.5</ele>', '<ele> -4 </ele>', '<ele/>');
  const time = fc.constantFrom('', '<time>2026-06-01T09:00:00.500Z</time>', '<time>2026-06-01T09:00:00+02:00</time>');
  const points = (tag: string) =>
    fc
      .array(fc.tuple(degrees, degrees, filler, ele, time, filler), { maxLength: 6 })
      .map((list) =>
        list
          .map(
            ([lat, lon, ...body]) =>
              `<${tag} lat="${lat}" lon="${lon}"${body.join('') ? `>${body.join('')}</${tag}>` : '/>'}`,
          )
          .join(''),
      );
  const segments = fc.array(
    points('trkpt').map((xml) => `<trkseg>${xml}</trkseg>`),
    { maxLength: 3 },
  );
  const element = fc.oneof(
    fc.tuple(filler, segments).map(([head, list]) => `<trk>${head}${list.join('\n')}</trk>`),
    points('rtept').map((xml) => `<rte>${xml}</rte>`),
    points('wpt'),
  );
  const sure = `<trk><trkseg>${gpxPoints(winding(100, 2))}</trkseg></trk>`;
  fc.assert(
    fc.property(fc.array(element, { maxLength: 4 }), fc.integer({ min: 1, max: 400 }), (elements, pieceBytes) => {
      const xml = gpxDocument(elements.join('') + sure);
      expect(read(xml, pieceBytes)).toMatchObject({ parts: wholeGpx(xml), damaged: false });
    }),
    { numRuns: 200 },
  );
});
