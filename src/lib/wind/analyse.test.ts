import fc from 'fast-check';
import { HOME, outAndBack, road, routeOf, square, straight, winding, type Stretch } from '@tests/support/tracks';
import { HOUR_ZERO_MS, outing, steady } from '@tests/support/weather';
import { metresBetween, travel } from '../geo/sphere';
import { MINUTE_MS } from '../time';
import { momentAt, toneSpans, windAlong } from './along';
import { courseOf } from './course';
import { durationMs, offsetAt } from './pacing';

const NORTH = straight(0, 50_000);
const near = expect.closeTo;

describe('a course', () => {
  test('is cut every 500 m, and the last segment takes what is left', () => {
    const { forward, reverse } = courseOf(
      routeOf(
        road([
          [0, 1000],
          [90, 700],
        ]),
      ),
    );
    const facts = ({ segments }: typeof forward) =>
      segments.map((s) => [s.startM, s.lengthM, s.bearingDeg].map(Math.round));
    expect(facts(forward).slice(2)).toEqual([
      [1000, 500, 90],
      [1500, 200, 90],
    ]);
    expect(facts(reverse)).toEqual([
      [0, 500, 270],
      [500, 500, 214],
      [1000, 500, 180],
      [1500, 200, 180],
    ]);
  });

  test('is sampled at the middles of eight parts, to two decimals and without repeats', () => {
    const { places, forward } = courseOf(routeOf(straight(0, 88_956)));
    expect(places).toEqual([48.15, 48.25, 48.35, 48.45, 48.55, 48.65, 48.75, 48.85].map((lat) => ({ lat, lon: 11.5 })));
    expect([0, 22, 23, 177].map((i) => forward.segments[i].place)).toEqual([0, 0, 1, 7]);
    expect(courseOf(routeOf(straight(0, 300))).places).toEqual([HOME]);
  });

  test.each([
    ['oneWay', NORTH],
    ['loop', square(5000)],
    ['outAndBack', outAndBack(winding(20_000, 500))],
  ])('knows a %s', (shape, points) => expect(courseOf(routeOf(points)).shape).toBe(shape));
});

describe('the comparison', () => {
  test('due north in 5 m/s from the north is all headwind, and better reversed', () => {
    expect(outing(NORTH, steady(5, 0, { rainProbPct: 30 })).at()).toMatchObject({
      better: 'reverse',
      forward: { figures: { headPct: 100, avgHeadMs: near(5), score: near(-53) } },
      reverse: { figures: { tailPct: 100, avgHeadMs: near(-5), score: near(47) } },
    });
  });

  test('scores under one point apart tie', () => {
    expect([0.049, 0.051].map((windMs) => outing(NORTH, steady(windMs, 180)).at().better)).toEqual([
      'similar',
      'forward',
    ]);
  });

  const stretches = (count: number, longestM: number) =>
    fc.array(fc.tuple(fc.nat(359), fc.integer({ min: 300, max: longestM })), { minLength: 2, maxLength: count });

  test('on a one-way route in steady wind, reversing flips the sign', () => {
    fc.assert(
      fc.property(stretches(6, 8000), fc.nat(359), (legs: Stretch[], fromDeg) => {
        const { forward, reverse } = outing(road(legs, { stepM: 400 }), steady(6, fromDeg)).at();
        return Math.abs(forward.figures!.avgHeadMs + reverse.figures!.avgHeadMs) < 0.02;
      }),
    );
  });

  test('a closed loop of up to 150 km in a steady wind of up to 6 m/s ties, and its shares sum to 100', () => {
    const corners = fc.array(fc.integer({ min: 200, max: 12_000 }), { minLength: 3, maxLength: 30 });
    const ring = fc.integer({ min: 100, max: 23_800 }).map((radiusM) => new Array<number>(60).fill(radiusM));
    fc.assert(
      fc.property(fc.oneof(corners, ring), fc.integer({ min: -65, max: 65 }), fc.nat(359), (radii, lat, fromDeg) => {
        const places = radii.map((m, i) => travel({ lat, lon: 11 }, (360 * i) / radii.length, m));
        const points = [...places, places[0]].map((place) => ({ ...place, eleM: null, timeMs: null }));
        const { better, forward } = outing(points, steady(6, fromDeg)).at();
        const { headPct, crossPct, tailPct } = forward.figures!;
        expect([better, headPct + crossPct + tailPct]).toEqual(['similar', 100]);
      }),
    );
  });

  test('a route over the 180th meridian is like any other', () => {
    const points = straight(90, 40_000, { from: { lat: -16.8, lon: 179.8 } });
    const { course, at } = outing(points, (_, { lon }) => ({ windSpeedMs: lon > 0 ? 4 : 8, windFromDeg: 90 }));
    expect(at().forward.figures).toMatchObject({ headPct: 100, avgHeadMs: near(6, 1) });
    for (const place of course.places) expect(metresBetween(place, points[200])).toBeLessThan(20_000);
  });

  test('each segment takes the hour closest to its eta', () => {
    const { at } = outing(NORTH, (hour) => ({ windSpeedMs: hour }));
    // 12.5 km is exactly half an hour in.
    expect([0, 24, 25, 74, 75].map((i) => windAlong(at(3).forward)[i]!.windSpeedMs)).toEqual([3, 3, 4, 4, 5]);
    expect(momentAt(at(3).forward, 25_000).etaMs).toBe(HOUR_ZERO_MS + 240 * MINUTE_MS);
  });

  test('missing is not calm: a forecast that ends on the way names no winner', () => {
    const { better, forward } = outing(NORTH, (hour) => (hour > 1 ? null : { windSpeedMs: 5, rainProbPct: null })).at();
    expect(better).toBeNull();
    expect(forward).toMatchObject({ unknownFromM: 37_500, figures: { avgHeadMs: near(5), maxRainProbPct: null } });
    expect(toneSpans(forward)).toEqual([
      { tone: 'strongHead', fromM: 0, toM: 37_500 },
      { tone: 'unknown', fromM: 37_500, toM: near(50_000) },
    ]);
  });

  test("temperature is moved to the road's height", () => {
    const climb = straight(0, 20_000, { eleM: (atM) => 500 + Math.min(atM, 10_000) / 10 });
    const { forward } = outing(climb, steady(0, 0, { feelsLikeC: 13 }), { elevationM: 500 }).at();
    expect(forward.figures!.tempC).toEqual({ min: near(8.5, 1), max: near(15) });
    expect(momentAt(forward, 15_000)).toMatchObject({
      eleM: near(1500),
      weather: { tempC: near(8.5), feelsLikeC: near(6.5) },
    });
    expect(outing(climb, steady(0, 0)).at().forward.figures!.tempC).toEqual({ min: 15, max: 15 });
  });
});

describe('wind cost', () => {
  const costMin = (...day: Parameters<typeof outing>) => outing(...day).at().forward.figures!.windCostMin;
  const THERE_AND_BACK = outAndBack(straight(0, 25_000));

  test('rider report 8: calm costs nothing, and a 5 m/s forecast costs what 3 m/s at the rider does', () => {
    expect(costMin(winding(50_000, 1000), steady(0, 0))).toBe(0);
    expect(costMin(THERE_AND_BACK, steady(5, 0))).toBeCloseTo(5.7, 1);
    expect(costMin(THERE_AND_BACK, steady(5, 90))).toBeCloseTo(3.2, 1);
  });

  test('rider report 4: a flat square ties, and still takes longer than in calm air', () => {
    expect(outing(square(12_500), steady(5, 0)).at()).toMatchObject({
      better: 'similar',
      forward: { figures: { windCostMin: near((5.7 + 3.2) / 2, 0) } },
    });
  });

  test('hills separate the directions of a loop: 154.7 and 161.2 min, against 141.1 in calm air', () => {
    const eleM = (atM: number) => 100 + 0.03 * Math.min(atM, 12_500, 50_000 - atM);
    const { forward, reverse } = outing(square(12_500, { eleM }), steady(5 / 0.6, 0)).at();
    expect(Math.abs(forward.figures!.windCostMin - (154.7 - 141.1))).toBeLessThan(0.3);
    expect(Math.abs(reverse.figures!.windCostMin - (161.2 - 141.1))).toBeLessThan(0.3);
  });

  test('rises with the headwind, up to a storm', () => {
    const { at } = outing(winding(8000, 200), (hour) => ({ windSpeedMs: hour, windFromDeg: 140 }));
    const costs = Array.from({ length: 31 }, (_, hour) => at(hour).forward.figures!.windCostMin);
    expect(costs).toEqual([...costs].sort((a, b) => a - b));
  });
});

describe('stops', () => {
  const stops = [
    { atM: 100_000, minutes: 90 },
    { atM: 250_000, minutes: 60 },
  ];
  const { itinerary, at } = outing(straight(0, 300_000, { stepM: 5000 }), (hour) => ({ tempC: hour }), { stops });

  test("150 minutes of them finish a 300 km ride 150 minutes later, in that hour's weather", () => {
    expect(durationMs(itinerary.forward)).toBe((720 + 150) * MINUTE_MS);
    expect(at().forward.figures!.tempC).toEqual({ min: 0, max: 14 });
  });

  test('keep their place when the route is reversed', () => {
    const minutesTo = (km: number) => offsetAt(itinerary.reverse, km * 1000) / MINUTE_MS;
    expect([25, 75, 175, 225].map(minutesTo)).toEqual([60, 180 + 60, 420 + 60, 540 + 150]);
  });

  test("a route's own speed replaces the assumed one, and a stop past the end is ignored", () => {
    expect(durationMs(outing(NORTH, steady(0, 0), { speedKmh: 20, stops }).itinerary.forward)).toBe(150 * MINUTE_MS);
  });
});
