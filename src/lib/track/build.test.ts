import { road, routeOf, straight, winding } from '@tests/support/tracks';
import { measureLine } from '../geo/line';
import { metresBetween } from '../geo/sphere';
import { finish } from '../job';
import { seededRandom } from '../math';
import { courseOf } from '../wind/course';
import { gradeAt, heightAt } from './profile';
import { statsFacing } from './route';
import { thin } from './thin';

const hill = (lengthM: number, eleM: (atM: number) => number | null, stepM = 10) =>
  routeOf(straight(0, lengthM, { stepM, eleM }));

/** Gaussian noise, each value remembering `drift` of the one before. */
function noise(sigmaM: number, drift: number, seed: number) {
  const random = seededRandom(seed);
  let value = 0;
  return () => {
    const normal = Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    return (value = drift * value + Math.sqrt(1 - drift ** 2) * sigmaM * normal);
  };
}

describe('rider report 20: gain', () => {
  test.each([
    [0, 10],
    [0, 30],
    [0, 100],
    [0.95, 10],
  ])('a flat 50 km with 2 m of noise (drift %d, a point every %d m) gains under 50 m', (drift, stepM) => {
    for (const seed of [1, 2, 3]) {
      const next = noise(2, drift, seed);
      expect(hill(50_000, () => 300 + next(), stepM).gainM).toBeLessThan(50);
    }
  });

  test.each([0, 2])('a steady 500 m climb with %d m of noise gains 500', (sigmaM) => {
    const next = noise(sigmaM, 0, 1);
    const { gainM, lossM } = hill(10_000, (atM) => 100 + atM / 20 + next());
    expect(Math.abs(gainM - 500)).toBeLessThan(10);
    expect(lossM).toBeLessThan(10);
  });

  test('clean 8 m rollers all count', () => {
    const { gainM, lossM } = hill(50_000, (atM) => 104 - 4 * Math.cos((2 * Math.PI * atM) / 2000));
    expect([gainM, lossM]).toEqual([expect.closeTo(200, 0), expect.closeTo(200, 0)]);
  });
});

test('a reversed route swaps its climbs and descents', () => {
  const route = hill(3000, (atM) => 100 + Math.min(atM * 0.08, 160 - (atM - 2000) * 0.03));
  const facts = (gainM: number, lossM: number, maxGradePct: number) => ({
    gainM: expect.closeTo(gainM),
    lossM: expect.closeTo(lossM),
    maxGradePct: expect.closeTo(maxGradePct),
  });
  expect(route).toMatchObject(facts(160, 30, 8));
  expect(statsFacing(route, 'reverse')).toMatchObject(facts(30, 160, 3));
});

describe.each([10, 50, 150])('on a 2%% climb with a point every %d m', (stepM) => {
  const last = 6000 / stepM;
  const cases = [0, 1, 2, last / 2, last - 2, last - 1, last].flatMap((at) => [-400, -30, 30, 900].map((m) => [at, m]));

  test('one bad height, anywhere, sets neither the gradient nor the gain', () => {
    const misled = cases.filter(([index, errorM]) => {
      const points = straight(0, 6000, { stepM, eleM: (atM) => 400 + atM / 50 });
      points[index].eleM! += errorM;
      const { maxGradePct, minGradePct, gainM } = routeOf(points);
      return maxGradePct > 4 || minGradePct < -1 || Math.abs(gainM - 120) > 7;
    });
    expect(misled).toEqual([]);
  });
});

test('a wall of 22% is kept, in the middle and at either end', () => {
  for (const fromM of [0, 1000, 1700]) {
    const route = hill(2000, (atM) => 100 + 0.22 * Math.min(300, Math.max(0, atM - fromM)), 50);
    expect(route).toMatchObject({ maxGradePct: expect.closeTo(22, 0), gainM: expect.closeTo(66, 0) });
  }
});

test('height gained while standing, as a barometer drifts, is no slope', () => {
  const points = straight(0, 2000, { stepM: 10, eleM: (atM) => (atM > 1005 ? 160 : 100) });
  points.splice(100, 0, ...Array.from({ length: 120 }, (_, i) => ({ ...points[100], eleM: 100 + i / 2 })));
  points[220].eleM = 160;
  expect(routeOf(points).maxGradePct).toBeLessThan(5);
});

test.each([
  ['missing', () => null],
  ['0 throughout', () => 0],
  ['given for one point only', (atM: number) => (atM === 0 ? 500 : null)],
])('elevation that is %s is none', (_, eleM) => {
  expect(hill(1000, eleM)).toMatchObject({ hasElevation: false, gainM: 0, maxGradePct: 0 });
});

test('a short hole in the heights is bridged and a long one stays unknown', () => {
  const isHole = (atM: number) => (atM > 1000 && atM < 1500) || (atM > 4000 && atM < 8000);
  const { forward, reverse } = courseOf(hill(10_000, (atM) => (isHole(atM) ? null : 100 + atM / 100)));
  expect(heightAt(forward.profile!, 1250)).toBeCloseTo(112.5);
  expect(gradeAt(forward.profile!, 1250)).toBeCloseTo(1);
  expect(heightAt(forward.profile!, 7000)).toBeNull();
  expect(heightAt(reverse.profile!, 3000)).toBeNull();
  expect(gradeAt(reverse.profile!, 7000)).toBeCloseTo(-1);
});

describe('thinning', () => {
  test('starts above 20,000 points', () => {
    expect(routeOf(winding(140_000, 20_000)).points).toHaveLength(20_000);
  });

  test('keeps 5,000 points, the ends, the shape, the profile and the distance measured before', () => {
    const points = winding(140_000, 20_001);
    const route = routeOf(points);
    expect(route.points).toHaveLength(5000);
    expect([route.points[0], route.points[4999]]).toEqual([points[0], points[20_000]]);
    expect(route.distanceM).toBeCloseTo(140_000, 0);
    expect(measureLine(route.points).lengthM).toBeGreaterThan(139_700);

    const [whole, thinned] = [{ ...route, points }, route].map((track) => courseOf(track).forward);
    const apart = whole.segments.map((segment, i) => Math.abs(segment.eleM! - thinned.segments[i].eleM!));
    expect(Math.max(...apart)).toBeLessThan(1);
    expect(thinned.line.lengthM).toBe(route.distanceM);
  });

  test('keeps a corner, the tip of a spur, and a summit on a straight road', () => {
    const eleM = (atM: number) => Math.max(100, 150 - Math.abs(atM - 1230) / 10);
    const points = road(
      [
        [0, 3000],
        [90, 170],
        [270, 170],
        [0, 2000],
      ],
      { stepM: 10, eleM },
    );
    const kept = finish(thin(points, 12));
    for (const index of [123, 300, 317]) {
      expect(Math.min(...kept.map((point) => metresBetween(point, points[index])))).toBeLessThan(1);
    }
  });
});
