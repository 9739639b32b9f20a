import { fireEvent } from '@testing-library/react-native';
import { createFakePhone, fileNamed } from '@tests/support/fakeParts';
import { fixesFor } from '@tests/support/fixes';
import {
  chooseFiles,
  deliver,
  importRoute,
  press,
  renderApp,
  restart,
  screen,
  settle,
  type,
} from '@tests/support/renderApp';
import { EAST, EAST_LINE, gpxOf, NORTH, SQUARE } from '@tests/support/sampleRoutes';
import { aRoute, launch } from '@tests/support/stored';
import { redirectSystemPath } from '../../app/+native-intent';

const NAMES = /^(Col d’Izoard|Côte bleue|Étang|Route \w+)$/;
const listed = () => screen.queryAllByText(NAMES).map((text) => text.props.children);

async function phoneWith(...routes) {
  const phone = createFakePhone();
  for (const route of routes) await launch(phone.store).routes.save(route);
  phone.store.keysRead.length = 0;
  return phone;
}

test('the list reads no track and sends no request; it searches, sorts and keeps starred routes first', async () => {
  const phone = await phoneWith(
    aRoute('a', 30, { name: 'Côte bleue', createdAt: '2026-01-01T00:00:00.000Z' }),
    aRoute('b', 10, { name: 'Étang', createdAt: '2026-02-01T00:00:00.000Z' }),
    aRoute('c', 20, { name: 'Col d’Izoard', createdAt: '2026-03-01T00:00:00.000Z' }),
  );
  await renderApp(phone);
  expect(listed()).toEqual(['Col d’Izoard', 'Étang', 'Côte bleue']);
  expect([phone.store.keysRead.filter((key) => key.includes('piece')), phone.forecastRequests]).toEqual([[], []]);

  await type('Search routes', 'COTE');
  expect(listed()).toEqual(['Côte bleue']);
  await type('Search routes', 'nowhere');
  expect(screen.getByText('No route matches “nowhere”')).toBeVisible();
  await type('Search routes', '');
  await press('Star Côte bleue');
  await restart(phone);
  expect(listed()).toEqual(['Côte bleue', 'Col d’Izoard', 'Étang']);
});

test('a failed read is not an empty library, and can be tried again', async () => {
  const phone = await phoneWith(aRoute('a'));
  phone.store.failReads();
  await renderApp(phone);
  expect(screen.queryByText('No routes yet')).toBeNull();
  phone.store.heal();
  await press('Try again');
  expect(listed()).toEqual(['Route a']);
});

test('damaged and newer records are each reported, hide no other, and only the damaged one can be removed', async () => {
  const phone = await phoneWith(aRoute('a'), aRoute('b'), aRoute('c'));
  phone.store.data.set('wind/library/head/route/a', '{"v":1,"sum');
  phone.store.data.set('wind/library/head/route/b', '{"v":2}');
  await renderApp(phone);
  expect(listed()).toEqual(['Route c']);
  await press('Remove');
  await press('Remove');
  expect(screen.queryByText(/is damaged/)).toBeNull();
  expect(screen.getByText(/newer version of the app/)).toBeVisible();
  expect(phone.store.data.get('wind/library/head/route/b')).toBe('{"v":2}');
});

test('a rename that cannot be saved says so and keeps what was typed', async () => {
  const phone = await renderApp();
  await importRoute(phone, NORTH);
  await press('Rename');
  await type('Name', '  ');
  expect(screen.getByTestId('route-name-save')).toBeDisabled();
  await type('Name', 'A & <B> {{name}}');
  phone.store.refuseWrite(1);
  await press('Save');
  expect(screen.getByText('Couldn’t save', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByTestId('route-name-input')).toHaveDisplayValue('A & <B> {{name}}');
  await press('Save');
  await press('Delete');
  expect(screen.getByText('Delete “A & <B> {{name}}”?')).toBeVisible();
  await press('Delete');
  expect(screen.getByText('No routes yet')).toBeVisible();
});

test('a screen reader deletes from the list, after the same question as a swipe', async () => {
  await renderApp(await phoneWith(aRoute('a')));
  fireEvent(screen.getByText('Route a'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await settle();
  await press('Cancel');
  expect(listed()).toEqual(['Route a']);
});

test('the name inside the file is one tap away, and the same file again asks "Replace or keep both?"', async () => {
  const phone = await renderApp();
  await chooseFiles(phone, fileNamed('export_17.gpx', gpxOf(NORTH)));
  await press('Use “Inner name”');
  await press('Save');
  await press('Back');
  await chooseFiles(phone, fileNamed('copy.gpx', gpxOf(NORTH)));
  expect(screen.getByText('Replace or keep both?')).toBeVisible();
  await press('Keep both');
  await press('Save');
  await press('Back');
  expect(screen.getAllByText(/^(Inner name|copy)$/)).toHaveLength(2);
});

test('several files end in a result for each', async () => {
  const phone = await renderApp();
  await chooseFiles(
    phone,
    fileNamed('North.gpx', gpxOf(NORTH)),
    fileNamed('photo.jpg', 'JFIF'),
    fileNamed('Square.gpx', gpxOf(SQUARE)),
  );
  for (const text of ['Imported 2 of 3', 'photo.jpg', 'It isn’t a GPX or FIT file.'])
    expect(screen.getByText(text)).toBeVisible();
});

test('"Open with" keeps the address from the router and opens Name edit', async () => {
  const phone = await renderApp();
  phone.chosenFiles.push(fileNamed(null, gpxOf(NORTH)));
  const open = jest.spyOn(phone.parts.files, 'open');
  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';
  expect(redirectSystemPath({ path: 'cyclingwind://history', initial: false })).toBe('cyclingwind://history');
  await settle(0, () => expect(redirectSystemPath({ path: uri, initial: false })).toBeNull());
  await settle();
  expect(open.mock.calls[0][0]).toBe(uri);
  expect(screen.getByTestId('route-name-input')).toHaveDisplayValue('Inner name');
});

test('a reversed export warns of one-way streets first', async () => {
  const phone = await renderApp();
  await importRoute(phone, NORTH);
  await press('Export');
  expect(screen.getByText(/One-way streets were not checked/)).toBeVisible();
  await press('Export');
  expect(phone.shared.map(({ name }) => name)).toEqual(['Test-route-reversed.gpx']);
});

test.each(['/route/nope', '/route/nope/best', '/route/nope/fueling', '/session/nope', '/no/such/page'])(
  '%s lands somewhere sensible',
  async (url) => {
    await renderApp(createFakePhone(), url);
    await press('Go to Routes');
    expect(screen.getByText('No routes yet')).toBeVisible();
  },
);

test('a backup carries routes, rides and settings to a new phone, and "Delete all data" leaves nothing', async () => {
  const phone = await renderApp();
  const secretsSet = jest.spyOn(phone.secrets, 'set');
  await importRoute(phone, EAST, 'Eastward');
  await press(/^Start ride/);
  await press('Start');
  await deliver(phone, fixesFor(phone, EAST_LINE, 60));
  await press('Stop');
  await press('Back');
  await press('Settings');
  await press('mi');
  await press('Connect with Strava');
  await press('Back');
  await press('Back up to a file');
  expect(screen.getByText('The backup holds 1 route and 1 ride')).toBeVisible();
  expect(screen.getByText(/kB on this phone/)).toBeVisible();

  await press('Delete all data');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await type('Type DELETE to confirm', 'delete ');
  await press('Delete');
  await settle(5000);
  expect([...phone.store.data.keys()]).toEqual([]);
  expect(secretsSet).toHaveBeenCalled();
  for (const [key] of secretsSet.mock.calls) expect(await phone.secrets.get(key)).toBeNull();
  expect(phone.temporaryCleared).toBe(true);
  expect(screen.getByText('Not connected')).toBeVisible();

  const next = await renderApp(createFakePhone(), '/settings');
  next.chosenFiles.push(fileNamed('backup', phone.shared[0].text));
  await press('Restore from a file');
  expect(screen.getByText('Restored 1 route and 1 ride')).toBeVisible();
  await press('Routes');
  expect(screen.getByText('31.1 mi')).toBeVisible();
  await press('History');
  expect(screen.getByTestId('session-row')).toHaveTextContent(/Eastward/);
});
