import fc from 'fast-check';
import { relativeWind } from '@/lib/wind/relative';
import { createFormat } from './format';
import { plain, signed, span } from './numbers';
import { checkNumber, readNumber } from './typedNumber';
import { averageText, windWords } from './windText';

const metric = createFormat({ units: 'metric', windUnit: 'ms' });

test.each([
  ['ms', '5.0 m/s'],
  ['kmh', '18 km/h'],
  ['mph', '11 mph'],
  ['kn', '10 kn'],
] as const)('rider report 3: 5 m/s in %s is %s, whatever the distance unit', (windUnit, text) => {
  for (const units of ['metric', 'imperial'] as const) expect(createFormat({ units, windUnit }).wind(5)).toBe(text);
});

test('imperial means miles, feet, mph and °F', () => {
  const imperial = createFormat({ units: 'imperial', windUnit: 'ms' });
  expect([imperial.distance(16_093.44), imperial.height(304.8), imperial.speed(4.4704), imperial.temp(20)]).toEqual([
    '10.0 mi',
    '1,000 ft',
    '10.0 mph',
    '68 °F',
  ]);
});

test('a figure that rounds to zero has no sign', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -0.049, max: 0.049, noNaN: true }),
      (value) => signed(value, 1) === '0.0' && plain(value) === '0',
    ),
  );
  expect(averageText(-0.01, metric)).toBe('0.0 m/s');
});

test('thousands are grouped, and ranges stay readable below zero', () => {
  expect([plain(999.6), plain(1234567), plain(1234.56, 1)]).toEqual(['1,000', '1,234,567', '1,234.6']);
  expect([span({ min: 11, max: 15 }), span({ min: -3, max: 2 }), span({ min: 4.1, max: 4.2 })]).toEqual([
    '11–15',
    '−3 to 2',
    '4',
  ]);
});

test('rider report 2: a pure side wind reads as its full strength and its side', () => {
  const words = windWords(relativeWind({ windSpeedMs: 8, windFromDeg: 90 }, 0), metric);
  expect(words).toEqual({ lead: 'Crosswind 8.0 m/s', rest: 'from the right' });
});

test('a quartering wind gives both of its parts', () => {
  // 4 m/s from 150° to the left: 4·cos 150° = −3.46 and 4·sin 150° = 2.
  const words = windWords(relativeWind({ windSpeedMs: 4, windFromDeg: 210 }, 0), metric);
  expect(words).toEqual({ lead: 'Tailwind −3.5 m/s', rest: '2.0 m/s from the left' });
});

test.each([
  ['27,5', 27.5],
  [' 27.5 ', 27.5],
  ['1\u00a0200', 1200],
  ['0,125', 0.125],
  ['25,', 25],
  ['1,200', 'ambiguous'],
  ['1.200', 'ambiguous'],
  ['', 'empty'],
  ['0x1F', 'invalid'],
  ['1e3', 'invalid'],
  ['2,5,1', 'invalid'],
])('the typed number %j is %j', (text, value) => {
  expect(readNumber(text)).toBe(value);
});

test('a field says what is wrong with its number', () => {
  const rule = { min: 0, max: 1500, whole: true };
  expect(checkNumber('1501', rule)).toEqual({ error: 'Enter a whole number from 0 to 1500.' });
  expect(checkNumber('2,5', rule)).toEqual({ error: 'Enter a whole number from 0 to 1500.' });
  expect(checkNumber('1.200', rule)).toEqual({ error: expect.stringContaining('thousands or decimals') });
});
