import fc from 'fast-check';
import { pedalWatts, roadForceN, speedSolver, type Rider } from './power';

const MARTIN: Rider = { massKg: 90, cdaM2: 0.2565, crr: 0.0032, airKgM3: 1.2234 };

test('the model reproduces Martin et al. (1998)', () => {
  expect(pedalWatts({ speedMs: 8.36, gradePct: 0.3, headMs: 2.55 }, MARTIN)).toBeCloseTo(211.0, 0);
  expect(pedalWatts({ speedMs: 11 }, { ...MARTIN, massKg: 81.9, cdaM2: 0.264 })).toBeCloseTo(255, 0);
  expect(pedalWatts({ speedMs: 25 / 3.6 })).toBeCloseTo(107, 0);
});

test.each([
  [2, 21.0, 29.4],
  [5, 15.8, 36.6],
  [8, 11.6, 44.3],
])('in %d m/s a rider of 25 km/h does %d into the wind and %d with it', (windMs, intoKmh, withKmh) => {
  const kmh = (headMs: number) => speedSolver(25)(roadForceN(0), headMs, 0, 7) * 3.6;
  expect([kmh(windMs), kmh(-windMs)]).toEqual([expect.closeTo(intoKmh, 1), expect.closeTo(withKmh, 1)]);
});

const between = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);

test('from any guess, on slopes to 25% and in winds to 30 m/s, the solver agrees with bisection', () => {
  fc.assert(
    fc.property(
      between(10, 45),
      between(-25, 25),
      between(-30, 30),
      between(0, 30),
      between(-5, 40),
      (flatKmh, gradePct, headMs, sideMs, guessMs) => {
        const watts = pedalWatts({ speedMs: flatKmh / 3.6 });
        let [low, high] = [5 / 3.6, Math.max(50, flatKmh + 15) / 3.6];
        while (high - low > 1e-6) {
          const speedMs = (low + high) / 2;
          if (pedalWatts({ speedMs, gradePct, headMs, sideMs }) > watts) high = speedMs;
          else low = speedMs;
        }
        return Math.abs(speedSolver(flatKmh)(roadForceN(gradePct), headMs, sideMs ** 2, guessMs) - low) < 0.03;
      },
    ),
    { numRuns: 3000 },
  );
});

test('more headwind is never faster', () => {
  const solve = speedSolver(25);
  for (let gradePct = -25; gradePct <= 25; gradePct++) {
    const speeds = Array.from({ length: 121 }, (_, i) => solve(roadForceN(gradePct), i / 2 - 30, 0, 7));
    expect(speeds).toEqual([...speeds].sort((a, b) => b - a));
  }
});
