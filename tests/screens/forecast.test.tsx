import { fireEvent } from '@testing-library/react-native';
import { Failure } from '@/lib/failure';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createFakePhone, START_MS, steadyWind } from '@tests/support/fakeParts';
import {
  importRoute,
  pickDeparture,
  press,
  renderApp,
  restart,
  screen,
  settle,
  textOf,
  type,
} from '@tests/support/renderApp';
import { EAST, NORTH, SQUARE } from '@tests/support/sampleRoutes';
import { straight } from '@tests/support/tracks';

const hourOf = (timeMs: number) => Math.round((timeMs - START_MS) / HOUR_MS);
const byHour = (sky) => (place, timeMs) => sky(hourOf(timeMs))?.(place, timeMs) ?? null;

async function open(points, weather = steadyWind(5, 0)) {
  const phone = await renderApp(createFakePhone({ weather }));
  await importRoute(phone, points);
  return phone;
}

test('tapping an hour or a card updates everything, with no new request', async () => {
  const phone = await open(
    NORTH,
    byHour((hour) => steadyWind(5, hour < 2 ? 0 : 180)),
  );
  expect(screen.getAllByLabelText(/: score .*, wind (costs|saves)/)).toHaveLength(12);
  await press(/^12:00: score \+50, wind saves \d+ min/);
  expect(textOf('verdict')).toMatch(/^Ride it forward Leaving at 12:00/);
  expect(textOf('chart-readout')).toMatch(/^km 0\.0 · 12:00 Tailwind −5\.0 m\/s/);

  await press('Reverse');
  expect(textOf('chart-readout')).toMatch(/Headwind \+5\.0 m\/s .* 700 m/);
  expect(screen.getByText('Start ride · Reverse')).toBeVisible();
  expect(screen.getByLabelText(/^12:00: score −50/)).toBeChecked();
  expect(phone.forecastRequests).toHaveLength(1);
});

test('"now" stays now while the screen is open, and the forecast is fetched again after its hour', async () => {
  const phone = await open(
    NORTH,
    byHour((hour) => steadyWind(5, hour < 2 ? 0 : 180)),
  );
  await settle(200, () => phone.advanceTo(START_MS + 125 * MINUTE_MS));
  expect(textOf('verdict')).toMatch(/^Ride it forward Leaving now/);
  expect(textOf('chart-readout')).toContain('11:05');
  expect(phone.forecastRequests).toHaveLength(2);
});

test('the picker ends at the last hour with wind, where the verdict names no winner', async () => {
  await open(
    NORTH,
    byHour((hour) => (hour <= 30 ? steadyWind(5, 0) : null)),
  );
  expect(screen.UNSAFE_getByType('DateTimePicker').props.maximumDate).toEqual(new Date(START_MS + 30 * HOUR_MS));
  await pickDeparture(START_MS + 9 * DAY_MS);
  expect(textOf('verdict')).toContain('It ends at km 12.5');
  expect(screen.queryByTestId('direction-better')).toBeNull();
});

test('a route opens at now, and offers the last departure as one tap', async () => {
  await open(NORTH);
  await pickDeparture(START_MS + DAY_MS);
  await press('Back');
  await press('Test route');
  expect(textOf('verdict')).toContain('Leaving now');
  await press('Last time: Tomorrow 09:00');
  expect(textOf('verdict')).toContain('Leaving tomorrow at 09:00');
});

test('when the service refuses, the old forecast shows with its time and its age', async () => {
  const first = await open(NORTH);
  first.nowMs += 20 * HOUR_MS;
  await restart(first, ({ parts }) => (parts.forecastClient.forecast = () => Promise.reject(new Failure('busy'))));
  await press('Test route');
  expect(textOf('verdict')).toContain('This forecast is 20 hours old.');
  expect(screen.getByText('The service is busy · Updated Yesterday 09:00')).toBeVisible();
});

test('without elevation the weather charts still show, and a missing rain figure is a dash', async () => {
  await open(EAST, steadyWind(5, 90, { rainProbPct: null }));
  for (const text of ['No elevation data', 'Wind', 'Temperature and rain'])
    expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryByText('Gradient')).toBeNull();
  expect(textOf('direction-forward')).toContain('Rain –');
});

test('rider report 3: the wind unit reaches cards, chart and heads-ups, beside imperial distances', async () => {
  const phone = await renderApp(createFakePhone({ weather: steadyWind(5, 0, { gustMs: 16 }) }), '/settings');
  await press('mi');
  await press('km/h');
  await press('Routes');
  await importRoute(phone, NORTH);
  expect(textOf('direction-forward')).toMatch(/\+18 km\/h head .* °F/);
  expect(textOf('chart-readout')).toMatch(/^mi 0\.0 .*18 km\/h gusts 58 km\/h/);
  expect(textOf('heads-up')).toBe('Gusts to 58 km/h, mi 0–16, around 09:00');
  expect(screen.queryByText(/m\/s/)).toBeNull();
});

test('a screen reader steps the cursor along the charts', async () => {
  await open(NORTH);
  fireEvent(screen.getByTestId('chart-readout'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(textOf('chart-readout')).toMatch(/^km 1\.3 · 09:03/);
  expect(screen.getByTestId('map-dot')).toBeOnTheScreen();
});

test('a 300 km ride with 150 minutes of stops ends 150 minutes later; the plan is saved and obeyed', async () => {
  const phone = await open(
    straight(0, 300_000),
    byHour((hour) => steadyWind(5, 0, { rainProbPct: hour >= 14 ? 70 : 0 })),
  );
  expect(textOf('direction-forward')).toContain('Rain 0%');
  await press('Your day');
  await press('Forward only');
  await type('Where', '100,5');
  await type('How long', ' 150');
  await press('Add stop');
  expect(screen.getByText('14 h 30')).toBeVisible();
  expect(textOf('direction-forward')).toContain('Rain 70%');
  expect(textOf('verdict')).toMatch(/^Forward, as planned/);
  await press('Reverse');
  expect(screen.getByText('km 199.5 · 2 h 30')).toBeVisible();

  await type('Speed on this route', '99');
  expect(screen.getByText('Enter a number from 10 to 45.')).toBeVisible();
  await type('Speed on this route', '30');
  await restart(phone);
  await press('Test route');
  expect(screen.getByText('30.0 km/h · 1 stop, 2 h 30 · Forward only')).toBeVisible();
  expect(screen.getByText('12 h 30')).toBeVisible();
});

describe('Best time', () => {
  const calmSaturday = byHour((hour) =>
    steadyWind(hour >= 73 && hour <= 75 ? 0 : 8, 0, {
      rainProbPct: hour >= 73 && hour <= 75 ? 0 : 50,
      isDay: (hour + 9) % 24 >= 6 && (hour + 9) % 24 <= 20,
    }),
  );

  test('names the calm hour first, opens Route detail at it, and remembers the rider’s days', async () => {
    const phone = await open(SQUARE, calmSaturday);
    await press('Best this week');
    expect(textOf('best-time')).toBe('Saturday 10:00, either way Hardly any wind, dry, and home before dark.');
    expect(screen.getAllByTestId('best-window')).toHaveLength(3);
    await press('Saturday 10:00 · Either way');
    expect(textOf('verdict')).toContain('Leaving Saturday at 10:00: hardly any wind');

    await press('Best this week');
    await press('When can you ride?');
    await press('Sat');
    await restart(phone, ({ online }) => online.set(false));
    await press('Test route');
    await press('Best this week');
    expect(screen.getByText('6 days, 0–24 · Daylight only')).toBeVisible();
    expect(textOf('best-time')).not.toContain('Saturday');
    expect(screen.getByLabelText('Sat 12: no recommended hour')).toBeVisible();
  });

  test('says so when no hour qualifies', async () => {
    await open(SQUARE, steadyWind(9, 0, { gustMs: 18 }));
    await press('Best this week');
    expect(textOf('best-time')).toBe(
      'No good hour this week Every hour that suits you has thunder, ice or strong gusts.',
    );
  });
});

test('a card shows today’s answer while its forecast is fresh, and pulling refreshes the starred routes', async () => {
  const first = await open(NORTH);
  await press('Back');
  await importRoute(first, SQUARE, 'Not starred');
  await press('Back');
  await press('Star Test route');

  const phone = await restart(first);
  expect(screen.getByText(/^Now: reverse · wind saves \d+ min$/)).toBeVisible();
  expect(screen.getByText('Weather data by Open-Meteo.com')).toBeVisible();
  await settle(200, () => phone.advanceTo(START_MS + 61 * MINUTE_MS));
  expect([screen.queryByText(/^Now:/), phone.forecastRequests]).toEqual([null, []]);

  await settle(200, () => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
  expect(screen.getAllByText(/^Now:/)).toHaveLength(1);
  expect(phone.forecastRequests).toHaveLength(1);
});

test('a field shows its value again when that changes elsewhere', async () => {
  await open(NORTH);
  await press('Your day');
  await press('Increase Speed on this route');
  expect(screen.getByLabelText('Speed on this route')).toHaveDisplayValue('26');
  await press('Use my usual speed');
  expect(screen.getByLabelText('Speed on this route')).toHaveDisplayValue('25');
});

test('a card’s answer follows a change of speed, from the cache', async () => {
  const phone = await open(NORTH);
  await press('Back');
  const savedMin = () => Number(/saves (\d+) min/.exec(screen.getByText(/^Now:/).props.children)[1]);
  const at25 = savedMin();
  await press('Settings');
  await type('Assumed average speed', '12');
  await press('Routes');
  expect(savedMin()).toBeGreaterThan(at25);
  expect(phone.forecastRequests).toHaveLength(1);
});
