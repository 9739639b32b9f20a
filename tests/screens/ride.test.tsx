import { StyleSheet } from 'react-native';
import { measureLine } from '@/lib/geo/line';
import { createFakePhone, steadyWind } from '@tests/support/fakeParts';
import { fixesFor } from '@tests/support/fixes';
import { deliver, importRoute, press, renderApp, restart, screen, settle, textOf } from '@tests/support/renderApp';
import { EAST, EAST_LINE } from '@tests/support/sampleRoutes';
import { outAndBack, road, straight } from '@tests/support/tracks';

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const arrowDeg = () => parseFloat(styleOf(screen.getByTestId('wind-arrow')).transform[0].rotate);

async function riding(weather = steadyWind(5, 0)) {
  const phone = await renderApp(createFakePhone({ weather }), '/ride');
  await press('Start');
  return phone;
}

test('rider report 1: on each of eight headings into the wind, the arrow points down and the word is headwind', async () => {
  for (let headingDeg = 0; headingDeg < 360; headingDeg += 45) {
    const phone = await riding(steadyWind(5, headingDeg));
    await deliver(phone, fixesFor(phone, measureLine(straight(headingDeg, 1000)), 12));
    expect(arrowDeg()).toBeCloseTo(180, 0);
    expect(textOf('live-wind')).toMatch(/^Headwind \+5\.0 m\/s/);
  }
});

test('until 30 m are ridden the wind shows by compass; rider report 2: then a side wind has its strength and side', async () => {
  const phone = await riding(steadyWind(8, 90, { gustMs: 11 }));
  const fixes = fixesFor(phone, measureLine(straight(0, 1000)), 12);
  await deliver(phone, fixes.splice(0, 3));
  expect(textOf('live-wind')).toBe('Wind 8.0 m/s from E gusts 11 m/s · 15 °C');
  await deliver(phone, fixes);
  expect(textOf('live-wind')).toBe('Crosswind 8.0 m/s from the right · gusts 11 m/s · 15 °C');
  expect(arrowDeg()).toBe(270);
});

test('speed is hidden, with the reason, before the first fix, on a poor one, and when fixes stop', async () => {
  const phone = await riding();
  expect(textOf('live-speed')).toBe('– Waiting for GPS');
  const fixes = fixesFor(phone, EAST_LINE, 3);
  await deliver(phone, [fixes[0], { ...fixes[1], accuracyM: 31 }]);
  expect(textOf('live-speed')).toBe('– GPS is too weak to show speed');
  await deliver(phone, [fixes[2]]);
  expect(textOf('live-speed')).toBe('25.2 km/h');
  await settle(200, () => phone.advanceTo(phone.nowMs + 11_000));
  expect(textOf('live-speed')).toBe('– Waiting for GPS');
});

test.each([
  ['approximate', 'Location is only approximate'],
  ['switchedOff', 'Location is switched off'],
])('%s location is named, and is checked again on return from system settings', async (access, title) => {
  const phone = Object.assign(createFakePhone(), { access });
  await renderApp(phone, '/ride');
  expect(screen.getByText(title)).toBeVisible();
  await settle(200, () => phone.foreground.set(false));
  phone.access = 'granted';
  await settle(200, () => phone.foreground.set(true));
  expect(screen.queryByText(title)).toBeNull();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('at a café on the route, the rest of the ride shows before Start', async () => {
  const points = road([
    [0, 10_000],
    [150, 30_000],
  ]);
  const phone = await renderApp(
    createFakePhone({
      weather: (place, timeMs) => steadyWind(5, 0, { rainMmH: place.lat < 48.05 ? 6 : 0 })(place, timeMs),
    }),
  );
  await importRoute(phone, points);
  await press('Forward');
  await press('Start ride · Forward');
  await deliver(phone, fixesFor(phone, measureLine(points), 1, { fromM: 6800 }));
  expect(textOf('wind-ahead')).toMatch(/^Tailwind in 3\.2 km 33\.2 km to go Downpour, 6\.0 mm\/h in \d+\.\d km$/);
  await deliver(phone, fixesFor(phone, measureLine(points), 8, { fromM: 12_000 }));
  expect(textOf('wind-ahead')).toMatch(/^Tailwind to the finish/);
});

test('rider report 23: the controls are 56 pt, and no single tap loses a ride', async () => {
  const phone = await riding();
  for (const name of ['Pause', 'Stop'])
    expect(styleOf(screen.getByRole('button', { name })).minHeight).toBeGreaterThanOrEqual(56);
  await deliver(phone, fixesFor(phone, EAST_LINE, 10));
  await press('Stop');
  expect(screen.getByText('Discard short ride?')).toBeVisible();
  await press('Cancel');
  expect(textOf('ride-totals')).toMatch(/^0:00:10 Paused/);
  await press('Stop');
  await press('Discard');
  await press('History');
  expect(screen.getByText('No rides recorded')).toBeVisible();
  expect(phone.gps).toBe('off');
});

test('recording goes on under another tab, and after a kill the app opens on the paused ride', async () => {
  const phone = await riding();
  await press('Settings');
  await deliver(phone, fixesFor(phone, EAST_LINE, 300));
  await restart(phone);
  expect(screen).toHavePathname('/ride');
  expect(screen.getByText(/This ride was interrupted/)).toBeVisible();
  expect(textOf('ride-totals')).toMatch(/^0:0(4:5\d|5:00) Paused 2\.1 km/);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
});

test('rider report 7: out into the wind slowly and back fast is half headwind, labelled as by distance', async () => {
  const phone = await riding();
  const line = measureLine(outAndBack(straight(0, 5000)));
  await deliver(phone, fixesFor(phone, line, 1000, { speedMs: 5 }));
  await deliver(phone, fixesFor(phone, line, 500, { speedMs: 10, fromM: 5000 }));
  await press('Stop');
  expect(screen.getAllByText('50%')).toHaveLength(2);
  expect(screen.getByText('Shares are by distance.')).toBeVisible();
  await press('Delete');
  await press('Delete');
  await press('History');
  expect(screen.getByText('No rides recorded')).toBeVisible();
});

test('a ride recorded offline says that its wind is unknown, then looks it up and labels it', async () => {
  const phone = await riding(steadyWind(4, 90));
  await settle(200, () => phone.online.set(false));
  await deliver(phone, fixesFor(phone, EAST_LINE, 200));
  await press('Stop');
  expect(screen.getByText(/No wind was recorded/)).toBeVisible();
  await press('Back');
  await press('History');
  expect(textOf('session-row')).toContain('Wind unknown');
  await settle(200, () => phone.online.set(true));
  await press('Free ride');
  expect(screen.getByText(/Wind looked up after the ride/)).toBeVisible();
  await press('Back');
  expect(textOf('session-row')).toContain('+4.0 m/s head');
});

test('a fueling plan is saved with its route, and reminds on screen during the ride', async () => {
  const phone = await renderApp();
  await importRoute(phone, EAST);
  await press('Fueling');
  await press('Decrease Reminder every');
  await press('Back');
  await press('Forward');
  await press('Start ride · Forward');
  await press('Start');
  await deliver(phone, fixesFor(phone, EAST_LINE, 15 * 60));
  expect(screen.getByText('15 g of carbohydrate and 125 ml')).toBeVisible();
  await press('Done');
  expect(screen.queryByText('Time to eat and drink')).toBeNull();
});
