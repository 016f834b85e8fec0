import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F6F8F7',
  surface: '#FFFFFF',
  text: '#13201F',
  border: '#DDE4E2',
  controlBorder: '#7C8A88',
  scrim: '#00000073',
  onAccent: '#FFFFFF',
  // Each tone is a text colour with a tint to put behind it.
  neutral: '#51605E',
  neutralTint: '#E9EEED',
  accent: '#096B66',
  accentTint: '#DDF1EE',
  warning: '#784C00',
  warningTint: '#FCEFD3',
  danger: '#AE241C',
  dangerTint: '#FCE8E5',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#0E1414',
  surface: '#182120',
  text: '#ECF2F1',
  border: '#2A3635',
  controlBorder: '#70807E',
  scrim: '#000000A6',
  onAccent: '#04211F',
  neutral: '#A5B4B2',
  neutralTint: '#25302F',
  accent: '#5CD0C5',
  accentTint: '#123835',
  warning: '#F2C266',
  warningTint: '#3A2C0D',
  danger: '#FF9E94',
  dangerTint: '#451B18',
};

export const TONES = ['neutral', 'accent', 'warning', 'danger'] as const;
export type Tone = (typeof TONES)[number];
export type ForegroundColor = Tone | 'text' | 'onAccent';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, full: 999 };

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const PRESSED_OPACITY = 0.6;

export const textVariants = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
