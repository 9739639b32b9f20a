import { createFakePhone, steadyWind } from '@tests/support/fakeParts';
import { fixesFor } from '@tests/support/fixes';
import { deliver, importRoute, press, renderApp, screen, textOf } from '@tests/support/renderApp';
import { EAST, EAST_LINE } from '@tests/support/sampleRoutes';

test('acceptance check 9: with location denied, Ride explains, links to settings and disables Start', async () => {
  const phone = createFakePhone();
  phone.access = 'denied';
  await renderApp(phone);
  await press('Ride');
  expect(screen.getByText('Location is needed to ride')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await press('Open settings');
  expect(phone.settingsOpened).toBe(1);
  expect(phone.gps).toBe('off');
});

test('acceptance check 10: riding east at 7 m/s into an east wind, then finding the ride in History', async () => {
  const phone = await renderApp(createFakePhone({ weather: steadyWind(4, 90) }));
  await press('Ride');
  await press('Start');
  await deliver(phone, fixesFor(phone, EAST_LINE, 144));
  expect(textOf('live-speed')).toBe('25.2 km/h');
  expect(textOf('live-wind')).toContain('Headwind +4.0 m/s');

  await press('Stop');
  expect(screen.getByText('Mostly headwind')).toBeVisible();
  expect(screen.getByTestId('map-lines')).toBeVisible();
  await press('Back');
  await press('History');
  // 143 steps of 7 m in 144 seconds.
  expect(textOf('session-row')).toMatch(/^Free ride .* 1\.0 km · 25\.0 km\/h · \+4\.0 m\/s head$/);
});

test('acceptance check 11: 80 m off the route for 12 s shows the banner, and coming within 30 m clears it', async () => {
  const phone = await renderApp();
  await importRoute(phone, EAST);
  await press('Forward');
  await press('Start ride · Forward');
  await press('Start');
  const detours = [
    { fromM: 140, toM: 224, asideM: 80 },
    { fromM: 224, toM: 259, asideM: 40 },
    { fromM: 259, toM: 400, asideM: 25 },
  ];
  const fixes = fixesFor(phone, EAST_LINE, 40, { detours });

  await deliver(phone, fixes.splice(0, 20 + 9));
  expect(screen.queryByTestId('off-route')).toBeNull();
  await deliver(phone, fixes.splice(0, 3));
  expect(screen.getByTestId('off-route')).toBeVisible();
  await deliver(phone, fixes.splice(0, 5));
  expect(screen.getByTestId('off-route')).toBeVisible();
  await deliver(phone, fixes);
  expect(screen.queryByTestId('off-route')).toBeNull();
  expect(phone.buzzes).toBe(1);
});
