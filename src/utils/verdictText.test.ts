import fc from 'fast-check';
import { HOUR_MS } from '@/lib/time';
import { rate } from '@/lib/wind/rating';
import { verdictOf } from '@/lib/wind/verdict';
import { outAndBack, square, straight } from '@tests/support/tracks';
import { outing } from '@tests/support/weather';
import { createFormat } from './format';
import { verdictText } from './verdictText';

const format = createFormat({ units: 'metric', windUnit: 'ms' });
const wind = (windSpeedMs: number, windFromDeg: number, rest = {}) => ({ windSpeedMs, windFromDeg, ...rest });
const NINE_MS = new Date(2027, 5, 9, 9).getTime();

/** The verdict for leaving at nine, by a forecast of the given age. */
function judge(points, sky, { plan = {}, ageHours = 0 } = {}) {
  const { at } = outing(points, (hour, place) => sky(hour - ageHours, place), {
    ...plan,
    zeroMs: NINE_MS - ageHours * HOUR_MS,
  });
  const comparison = at(ageHours);
  const strip = Array.from({ length: 12 }, (_, hour) => rate(at(ageHours + hour)));
  return {
    comparison,
    ...verdictText(verdictOf(comparison, strip, NINE_MS), { departureMs: null, nowMs: NINE_MS, format }),
  };
}

const NORTH = straight(0, 25_000);
const EAST = straight(90, 50_000);
const THERE_AND_BACK = outAndBack(NORTH);
const SQUARE = square(10_000);
const BIG_SQUARE = square(12_500);
/** Up 3% going north and down 3% going west: 154.7 min forward and 161.2 reversed in 5 m/s at the rider's height. */
const HILLY_SQUARE = square(12_500, { eleM: (atM) => 100 + 0.03 * Math.min(atM, 12_500, 50_000 - atM) });
/** Where the forward rider of EAST is two hours after leaving. */
const isFarEast = (hour, place) => hour === 2 && place.lon > 11.9;

test.each([
  [
    'a clear winner',
    BIG_SQUARE,
    (hour) => wind(6, hour < 1 ? 180 : 0),
    {},
    'Ride it forward',
    /^Leaving now: .*, and \d+ min better off in the wind than reversed/,
  ],
  [
    'a one-way route',
    NORTH,
    () => wind(5, 0),
    {},
    'Ride it reversed',
    /mostly tailwind, and \d+ min better off in the wind than forward; reversed, it starts at the far end\.$/,
  ],
  [
    'rider report 5: a tie with a tailwind home',
    SQUARE,
    () => wind(5, 0),
    {},
    'Both similar',
    /scores tie, but reversed has the wind behind you on the way home\.$/,
  ],
  [
    'a tie that hills break',
    HILLY_SQUARE,
    () => wind(5 / 0.6, 0),
    {},
    'Both similar',
    /scores tie, but forward is [67] min better off in the wind/,
  ],
  [
    'rider report 4: a true tie',
    BIG_SQUARE,
    () => wind(5, 225),
    {},
    'Both similar',
    /a mix of head and tailwind, and the wind costs [45] min( or so)? either way\.$/,
  ],
  ['calm', SQUARE, () => wind(0, 0), {}, 'Both similar', /^Leaving now: hardly any wind, so ride it either way\.$/],
  [
    'an out-and-back',
    THERE_AND_BACK,
    () => wind(5, 0),
    {},
    'Both similar',
    /an out-and-back is the same ride either way, and the wind costs 6 min\.$/,
  ],
  [
    'a win owed to rain',
    EAST,
    (hour, place) => wind(0, 0, { rainProbPct: isFarEast(hour, place) ? 80 : 10 }),
    {},
    'Ride it reversed',
    /drier than forward \(10% chance of rain against 80%\)/,
  ],
  [
    'one way only',
    NORTH,
    () => wind(5, 0),
    { plan: { onlyDirection: 'forward' } },
    'Forward, as planned',
    /^Leaving now: mostly headwind, and the wind costs 1[89] min\.$/,
  ],
  [
    'a wind that drops',
    THERE_AND_BACK,
    (hour) => wind(hour < 3 ? 5 / 0.6 : 0, 0),
    {},
    'Both similar',
    /costs 16 min\. Wait and leave at 1[12]:00 to be \d+ min better off\.$/,
  ],
  [
    'rain that passes',
    SQUARE,
    (hour) => wind(0, 0, { rainProbPct: hour < 2 ? 90 : 5 }),
    {},
    'Both similar',
    /Wait and leave at 11:00: the chance of rain drops to 5%\.$/,
  ],
  [
    'rider report 11: gusts of 18 m/s behind the rider',
    NORTH,
    (hour) => wind(8, 180, { gustMs: hour < 3 ? 18 : 9 }),
    {},
    'Not a good time to ride',
    /strong gusts on the way, but it is clear if you leave at 12:00\.$/,
  ],
  [
    'an old forecast',
    NORTH,
    () => wind(5, 180),
    { ageHours: 13 },
    'Ride it forward',
    /This forecast is 13 hours old\.$/,
  ],
  [
    'a forecast that ends on the way',
    NORTH,
    (hour) => (hour === 0 ? wind(5, 0) : null),
    {},
    'The forecast doesn’t cover this ride',
    /^It ends at km 12\.5, so neither/,
  ],
  ['no forecast', NORTH, () => null, {}, 'Forecast unavailable offline', /wind on this route is unknown/],
])('%s', (_name, points, weather, options, headline, body) => {
  const verdict = judge(points, weather, options);
  expect(verdict.body).toMatch(body);
  expect(verdict.headline).toBe(headline);
});

test('where score and minutes disagree, it gives both', () => {
  // A slight tailwind forward wins the score, while forward alone meets a gale across the far half of the road.
  const { headline, body } = judge(EAST, (hour, place) => (isFarEast(hour, place) ? wind(14.9, 0) : wind(0.2, 270)));
  expect(headline).toBe('Ride it forward');
  expect(body).toMatch(/it scores \+\d against −\d, though reversed is \d+ min better off in the wind/);
});

test('it is never over two sentences, and never contradicts the cards', () => {
  const hour = fc.record({
    speed: fc.integer({ min: 0, max: 9 }),
    fromDeg: fc.integer({ min: 0, max: 359 }),
    rainProbPct: fc.integer({ min: 0, max: 100 }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(NORTH, SQUARE, HILLY_SQUARE, THERE_AND_BACK),
      fc.array(hour, { minLength: 3, maxLength: 3 }),
      (points, hours) => {
        const { comparison, headline, body } = judge(points, (h) =>
          wind(hours.at(h % 3).speed, hours.at(h % 3).fromDeg, { rainProbPct: hours.at(h % 3).rainProbPct }),
        );
        expect(headline).toBe(
          { forward: 'Ride it forward', reverse: 'Ride it reversed', similar: 'Both similar' }[comparison.better],
        );
        expect(body.split(/\. /).length).toBeLessThanOrEqual(2);
        const gap = /(\d+) min (better|worse) off in the wind/.exec(body);
        const [forward, reverse] = [comparison.forward, comparison.reverse].map(({ figures }) =>
          Math.round(figures.windCostMin),
        );
        if (gap) expect(Number(gap[1])).toBe(Math.abs(forward - reverse));
      },
    ),
  );
});
