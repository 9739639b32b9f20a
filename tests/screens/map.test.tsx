import { fireEvent, within } from '@testing-library/react-native';
import { colors, windColors } from '@/constants/theme';
import { measureLine } from '@/lib/geo/line';
import { createFakePhone, steadyWind } from '@tests/support/fakeParts';
import { fixesFor } from '@tests/support/fixes';
import { deliver, importRoute, press, renderApp, screen, settle } from '@tests/support/renderApp';
import { SQUARE } from '@tests/support/sampleRoutes';

async function openSquare(hasMapKey: boolean) {
  const phone = createFakePhone({ weather: steadyWind(5, 0) });
  phone.parts.system.hasMapKey = hasMapKey;
  await importRoute(await renderApp(phone), SQUARE);
  return phone;
}

test('without a key no native map is mounted, and the route is drawn on the panel', async () => {
  await openSquare(false);
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByText('Map unavailable')).toBeVisible();
  expect(screen.getByTestId('map-start')).toBeOnTheScreen();
});

test('with a key, each run of wind is one outlined line on Google’s tiles, and the arrows point where the air goes', async () => {
  await openSquare(true);
  expect(screen.getByTestId('google-map').props.provider).toBe('google');
  const lines = screen.UNSAFE_getAllByType('MapPolyline').map(({ props }) => props.strokeColor);
  // The square ties, and reversed has the wind behind on the way home: east, north, west, south.
  const { cross, strongHead, strongTail } = windColors;
  expect(lines).toEqual([cross, strongHead, cross, strongTail].flatMap((color) => [colors.ground, color]));
  const arrows = screen.UNSAFE_getAllByType('MapMarker').filter(({ props }) => props.children.props.kind === 'wind');
  expect(arrows.map(({ props }) => props.rotation)).toEqual(Array(8).fill(180));
});

test('tiles that do not come, or a lost connection, bring the panel; late tiles clear it', async () => {
  const phone = await openSquare(true);
  expect(screen.queryByText('Map unavailable')).toBeNull();
  await settle(8000);
  expect(screen.getByText('Map unavailable')).toBeVisible();
  fireEvent(screen.getByTestId('google-map'), 'mapLoaded');
  expect(screen.queryByText('Map unavailable')).toBeNull();
  await settle(200, () => phone.online.set(false));
  expect(screen.getByText('Map unavailable')).toBeVisible();
});

test('a fix moves the rider’s dot, and does not send the route’s lines to the map again', async () => {
  const phone = await openSquare(true);
  await press('Forward');
  await press('Start ride · Forward');
  await press('Start');
  const fixes = fixesFor(phone, measureLine(SQUARE), 15);
  const map = () => within(screen.getByTestId('google-map'));
  const dot = () => map().UNSAFE_getByType('MapMarker').props.coordinate;
  const headwind = () => map().UNSAFE_getByProps({ strokeColor: windColors.strongHead }).props.coordinates;

  await deliver(phone, fixes.splice(0, 5));
  const [dotBefore, lineBefore] = [dot(), headwind()];
  await deliver(phone, fixes);
  expect(dot().latitude).toBeGreaterThan(dotBefore.latitude);
  expect(headwind()).toBe(lineBefore);
});
