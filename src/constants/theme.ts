import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#0D0F10',
  card: '#171A1C',
  raised: '#22262A',
  border: '#33383C',
  scrim: 'rgba(5, 6, 7, 0.76)',
  text: '#F6F4EF',
  soft: '#A9AFB2',
  faint: '#8B9296',
  /** Whatever can be pressed. */
  action: '#8FAE9B',
  actionWash: 'rgba(143, 174, 155, 0.2)',
  actionCard: '#212B27',
  onAction: '#0D0F10',
  /** Heads-ups, errors and what cannot be undone. */
  caution: '#E8B95C',
  cautionBorder: '#6B5A35',
  rain: 'rgba(169, 175, 178, 0.4)',
} as const;

/** This ramp means wind and nothing else. It gets brighter as the wind gets stronger. */
export const windColors = {
  strongHead: '#FF9552',
  head: '#D48A5A',
  cross: '#7C7A73',
  tail: '#9ABBD2',
  strongTail: '#B3DEFF',
  unknown: colors.faint,
} as const;

/** The ramp's grey is too dim to read, so crosswind is written in the soft text colour. */
export const windTextColors = { head: windColors.strongHead, cross: colors.soft, tail: windColors.strongTail } as const;

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tiny: 3, sm: 8, md: 12, lg: 18, pill: 999 } as const;

export const size = {
  target: 44,
  rideTarget: 56,
  icon: 20,
  smallIcon: 14,
  tabIcon: 24,
  largeIcon: 44,
  dialog: 400,
  /** On a tablet or a desktop the app keeps a phone's measure. */
  column: 560,
} as const;

/** Lifts a toast off the cards beneath it. */
export const shadow = `0 6px 28px 12px ${colors.ground}`;

export const opacity = { pressed: 0.65, disabled: 0.4 } as const;

const fonts = { regular: 'Inter_400Regular', medium: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  speed: { ...face(fonts.bold, 76, 84, -3), ...figures },
  headline: face(fonts.bold, 27, 33, -0.6),
  figure: { ...face(fonts.bold, 24, 30, -0.4), ...figures },
  title: face(fonts.bold, 18, 24, -0.2),
  stat: { ...face(fonts.bold, 16, 22, -0.3), ...figures },
  strong: face(fonts.medium, 16, 22),
  body: face(fonts.regular, 15, 21),
  bodyStrong: face(fonts.medium, 15, 21),
  small: face(fonts.regular, 13, 18),
  smallStrong: { ...face(fonts.medium, 13, 18), ...figures },
  tiny: { ...face(fonts.regular, 11, 15), ...figures },
  tinyStrong: { ...face(fonts.medium, 11, 15), ...figures },
  /** With no line height, which misplaces an input's text on iOS. */
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { ...face(fonts.medium, 11, 15, 0.9), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
