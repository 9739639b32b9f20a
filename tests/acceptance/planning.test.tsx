import { processColor } from 'react-native';
import { within } from '@testing-library/react-native';
import { windColors } from '@/constants/theme';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createFakePhone, fileNamed, START_MS, steadyWind } from '@tests/support/fakeParts';
import {
  chooseFiles,
  importRoute,
  pickDeparture,
  press,
  renderApp,
  restart,
  screen,
  textOf,
} from '@tests/support/renderApp';
import { EAST, gpxOf, NORTH } from '@tests/support/sampleRoutes';

const lineIsDrawnIn = (color: string) =>
  within(screen.getByTestId('map-lines'))
    .UNSAFE_getAllByType('RNSVGPath')
    .some((path) => path.props.stroke?.payload === processColor(color));

const isBetter = (direction: string) =>
  within(screen.getByTestId(`direction-${direction}`)).queryByTestId('direction-better') !== null;

test('acceptance check 1: a fresh install shows the empty state and asks for no account', async () => {
  await renderApp();
  expect(screen.getByText('No routes yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  expect(screen.queryByText(/account|sign in|log in/i)).toBeNull();
  expect(screen.getAllByRole('tab')).toHaveLength(4);
});

test('acceptance check 2: an imported GPX shows its distance, gain and both charts, and survives a restart', async () => {
  const phone = await renderApp();
  await chooseFiles(phone, fileNamed('Sunday.gpx', gpxOf(NORTH)));
  expect(screen.getByTestId('route-name-input')).toHaveDisplayValue('Sunday');
  await press('Save');
  for (const text of ['25.0 km', '200 m', 'Elevation', '500–700 m', 'Gradient', '1 h 00'])
    expect(screen.getByText(text)).toBeVisible();

  await restart(phone);
  for (const text of ['Sunday', '25.0 km', '200 m gain', 'GPX']) expect(screen.getByText(text)).toBeVisible();
});

test('acceptance check 3: a GPX with one point gives the toast and no route', async () => {
  const phone = await renderApp();
  await chooseFiles(phone, fileNamed('dot.gpx', gpxOf(NORTH.slice(0, 1))));
  expect(screen.getByText("Couldn't read this file: no track points")).toBeVisible();
  expect(screen.getByText('No routes yet')).toBeVisible();
  expect(phone.store.data.size).toBe(0);
});

test('acceptance check 4: due north in a north wind, Reverse is all tailwind and is highlighted', async () => {
  await importRoute(await renderApp(createFakePhone({ weather: steadyWind(5, 0) })), NORTH);
  expect(textOf('direction-forward')).toContain('100% head 0% cross 0% tail Avg +5.0 m/s head');
  expect(textOf('direction-reverse')).toContain('0% head 0% cross 100% tail Avg −5.0 m/s tail');
  expect([isBetter('forward'), isBetter('reverse')]).toEqual([false, true]);
  expect(textOf('verdict')).toMatch(/^Ride it reversed Leaving now: mostly tailwind/);
});

test('acceptance check 5: three hours later, cards and colours follow that hour with no new request', async () => {
  const weather = (place, timeMs) =>
    (timeMs < START_MS + 2 * HOUR_MS ? steadyWind(5, 0) : steadyWind(4, 180))(place, timeMs);
  const phone = await renderApp(createFakePhone({ weather }));
  await importRoute(phone, NORTH);
  await press('Forward');
  expect([lineIsDrawnIn(windColors.strongHead), lineIsDrawnIn(windColors.strongTail)]).toEqual([true, false]);

  await pickDeparture(START_MS + 3 * HOUR_MS);
  expect(textOf('direction-forward')).toContain('100% tail Avg −4.0 m/s tail');
  expect(textOf('direction-reverse')).toContain('Avg +4.0 m/s head');
  expect(isBetter('forward')).toBe(true);
  expect([lineIsDrawnIn(windColors.strongHead), lineIsDrawnIn(windColors.strongTail)]).toEqual([false, true]);
  expect(phone.forecastRequests).toHaveLength(1);
});

describe('acceptance check 6: in airplane mode', () => {
  test('a forecast cached 20 minutes ago shows with its update time', async () => {
    const first = await renderApp();
    await importRoute(first, NORTH);
    first.nowMs += 20 * MINUTE_MS;
    const phone = await restart(first, ({ online }) => online.set(false));
    await press('Test route');
    expect(textOf('direction-forward')).toContain('100% head');
    expect(screen.getByText(/Updated 09:00/)).toBeVisible();
    expect(phone.forecastRequests).toEqual([]);
  });

  test('with no cache it says so, and the stats still show', async () => {
    const phone = createFakePhone();
    phone.online.set(false);
    await importRoute(await renderApp(phone), NORTH);
    for (const text of ['Forecast unavailable offline', '25.0 km', '200 m', 'Elevation', 'Gradient'])
      expect(screen.getByText(text)).toBeVisible();
    expect(screen.queryByTestId('direction-better')).toBeNull();
  });
});

test('acceptance check 12: 50 km at the default plan is 120 g and 1000 ml in six reminders', async () => {
  await importRoute(await renderApp(), EAST);
  await press('Fueling');
  expect(screen.getByText('120 g and 1000 ml')).toBeVisible();
  expect(screen.getAllByText('20 g · 167 ml')).toHaveLength(6);
  expect(screen.getByText('20 min · km 8.3')).toBeVisible();
  expect(screen.getByText('2 h 00 · km 50.0')).toBeVisible();
});
