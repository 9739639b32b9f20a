import { colors, windColors, windTextColors } from './theme';

const linear = (hex: string) =>
  [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));

/** WCAG 2's relative luminance and contrast ratio. */
const luminance = ([r, g, b]: number[]) => 0.2126 * r + 0.7152 * g + 0.0722 * b;
const contrast = (a: number[], b: number[]) =>
  (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);

/** Viénot, Brettel and Mollon (1999), on linear RGB. */
const deuteranope = ([r, g, b]: number[]) => [
  0.29275 * r + 0.70725 * g,
  0.29275 * r + 0.70725 * g,
  -0.02234 * r + 0.02234 * g + b,
];

const { ground, card, raised, actionCard, text, soft, action, caution, onAction } = colors;
const inks = [text, soft, action, caution, ...Object.values(windTextColors)];

test.each(inks)('text in %s reaches 4.5:1 on every surface', (ink) => {
  for (const surface of [ground, card, raised, actionCard])
    expect(contrast(linear(ink), linear(surface))).toBeGreaterThanOrEqual(4.5);
});

test('rider report 24: all that Ride writes reaches 7:1', () => {
  const pairs = [
    ...inks.flatMap((ink) => [
      [ink, ground],
      [ink, card],
    ]),
    [onAction, action],
    [onAction, caution],
    [text, raised],
  ];
  for (const [ink, surface] of pairs) expect(contrast(linear(ink), linear(surface))).toBeGreaterThanOrEqual(7);
});

test.each([
  ['in greyscale', (rgb) => rgb],
  ['to a deuteranope', deuteranope],
])('rider report 25: head, cross and tail differ in brightness alone %s', (_name, see) => {
  const { strongHead, head, cross, tail, strongTail } = windColors;
  for (const [a, b] of [
    [strongHead, cross],
    [strongHead, strongTail],
    [cross, strongTail],
    [head, cross],
    [head, tail],
    [cross, tail],
  ]) {
    expect(contrast(see(linear(a)), see(linear(b)))).toBeGreaterThan(1.25);
  }
  expect(contrast(see(linear(cross)), see(linear(card)))).toBeGreaterThan(3);
});
