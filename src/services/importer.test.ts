import { codeOf } from '@/lib/failure';
import { createFakePhone, fileNamed } from '@tests/support/fakeParts';
import { gpxText } from '@tests/support/files';
import { gpxOf, NORTH } from '@tests/support/sampleRoutes';
import { straight } from '@tests/support/tracks';
import { createServices } from './services';

function setUp(answers = {}) {
  const phone = createFakePhone();
  const app = createServices(phone.parts);
  const ask = {
    name: jest.fn(async ({ name }) => ({ name, separately: false })),
    duplicate: jest.fn(async () => 'keepBoth'),
    during: (_name, work) => work({}),
    ...answers,
  };
  const routes = async () => (await app.storage.routes.list()).summaries;
  return { phone, app, ask, routes, bring: (...files) => app.importer.importFiles(files, ask) };
}

const north = (name = 'North.gpx') => fileNamed(name, gpxOf(NORTH));

test.each([
  ['Lakes.GPX.xml', 'Lakes', 'Inner name'],
  ['007.gpx', '007', 'Inner name'],
  [`${'x'.repeat(70)}.gpx`, 'x'.repeat(60), 'Inner name'],
  [null, 'Inner name', null],
])('the file %j is offered as %j', async (fileName, name, innerName) => {
  const { bring, ask } = setUp();
  await bring(north(fileName));
  expect(ask.name).toHaveBeenCalledWith({ name, innerName, damaged: false, separable: 0 });
});

test('a file over 20 MB is refused unread, and its copy is deleted', async () => {
  const file = Object.assign(north(), { size: 20 * 1024 * 1024 + 1, read: jest.fn() });
  const [result] = await setUp().bring(file);
  expect(codeOf(result.error)).toBe('fileTooLarge');
  expect(file.read).not.toHaveBeenCalled();
  expect(file.released).toBe(true);
});

test('several files each get a result, and one bad file stops no other', async () => {
  const { bring, ask, routes } = setUp();
  const results = await bring(
    north('A.gpx'),
    fileNamed('notes.txt', 'hello'),
    fileNamed('B.gpx', gpxOf(straight(90, 3000))),
  );
  expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'failed', 'saved']);
  expect((await routes()).map(({ name }) => name).sort()).toEqual(['A', 'B']);
  expect(ask.name).not.toHaveBeenCalled();
});

test('"Replace" keeps the id and all that the rider set; "Keep both" adds; cancelling changes nothing', async () => {
  const { bring, app, ask, routes } = setUp();
  const [{ route }] = await bring(north());
  const own = { name: 'Mine', starred: true, fueling: { carbsGPerH: 80, fluidMlPerH: 600, intervalMin: 30 } };
  await app.storage.routes.update(route.id, (saved) => ({ ...saved, ...own }));

  ask.duplicate.mockResolvedValueOnce('replace').mockResolvedValueOnce(null);
  expect((await bring(north('Other name.gpx')))[0].outcome).toBe('replaced');
  expect((await bring(north()))[0].outcome).toBe('skipped');
  expect(await routes()).toMatchObject([{ id: route.id, ...own }]);
  await bring(north());
  expect(await routes()).toHaveLength(2);
});

test('rider report 21: two segments 100 km apart are announced, and import as two routes of 25 km', async () => {
  const far = straight(0, 25_000, { from: { lat: 49.225, lon: 11.5 } });
  const { bring, ask, routes } = setUp({ name: jest.fn(async () => ({ name: 'Tour', separately: true })) });
  await bring(fileNamed('Tour.gpx', gpxText([NORTH, far])));
  expect(ask.name).toHaveBeenCalledWith(expect.objectContaining({ separable: 2 }));
  expect((await routes()).map(({ name, distanceM }) => [name, Math.round(distanceM / 100)]).sort()).toEqual([
    ['Tour (1)', 250],
    ['Tour (2)', 250],
  ]);
});

test('a large import reports progress, and cancelling it saves nothing and skips the files after it', async () => {
  const shares = [];
  const controller = new AbortController();
  const onProgress = (share) => (shares.push(share), controller.abort());
  const { bring, routes } = setUp({ during: (_name, work) => work({ signal: controller.signal, onProgress }) });
  const files = [fileNamed('Long.gpx', gpxOf(straight(90, 9_000_000))), north()];
  expect((await bring(...files)).map(({ outcome }) => outcome)).toEqual(['skipped', 'skipped']);
  expect(shares).toEqual([expect.any(Number)]);
  expect(await routes()).toEqual([]);
  expect(files.every((file) => file.released)).toBe(true);
});

test('a reversed export has a safe file name, says that one-way streets were not checked, and imports again', async () => {
  const { bring, app, phone } = setUp();
  const [
    {
      route: { id },
    },
  ] = await bring(north('x.gpx'));
  const route = { ...(await app.storage.routes.load(id)), name: '../Côte <b> & "Co"' };
  await app.library.share(route, 'reverse');
  const [{ name, text }] = phone.shared;
  expect(name).toBe('Côte-b-Co-reversed.gpx');
  expect(text).toContain('One-way streets were not checked');

  const [again] = await bring(fileNamed(null, text));
  expect(again.route.name).toBe('../Côte <b> & "Co" reversed');
  expect((await app.storage.routes.load(again.route.id)).points).toEqual([...route.points].reverse());
});
