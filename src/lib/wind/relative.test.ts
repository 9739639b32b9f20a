import fc from 'fast-check';
import { relativeWind, sharesOf } from './relative';

const met = (windFromDeg: number, headingDeg: number) => relativeWind({ windSpeedMs: 8, windFromDeg }, headingDeg);

test.each([0, 45, 90, 135, 180, 225, 270, 315])(
  'rider report 1: heading %d° into the wind, the arrow points down',
  (deg) => {
    expect(met(deg, deg)).toMatchObject({ class: 'head', headMs: 8, flowDeg: 180 });
    expect(met((deg + 180) % 360, deg)).toMatchObject({ class: 'tail', headMs: -8, flowDeg: 0 });
  },
);

test('rider report 2: a side wind keeps its strength and its side', () => {
  expect(met(90, 0)).toMatchObject({
    class: 'cross',
    headMs: expect.closeTo(0),
    sideMs: 8,
    side: 'right',
    flowDeg: 270,
  });
  expect(met(260, 350)).toMatchObject({ sideMs: 8, side: 'left', flowDeg: 90 });
});

test('exactly 60° is head and exactly 120° is tail', () => {
  const classes = [60, 61, 119, 120, 240, 241, 299, 300].map((deg) => met(deg, 0).class);
  expect(classes).toEqual(['head', 'cross', 'cross', 'tail', 'tail', 'cross', 'cross', 'head']);
});

test('shares sum to 100, the remainder going to the largest', () => {
  expect(sharesOf(333, 333, 334)).toEqual({ headPct: 33, crossPct: 33, tailPct: 34 });
  expect(sharesOf(490, 255, 255)).toEqual({ headPct: 48, crossPct: 26, tailPct: 26 });
  fc.assert(
    fc.property(fc.nat(), fc.nat(), fc.integer({ min: 1 }), (headM, crossM, tailM) => {
      const { headPct, crossPct, tailPct } = sharesOf(headM, crossM, tailM);
      return headPct + crossPct + tailPct === 100;
    }),
  );
});
