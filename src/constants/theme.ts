export type ColorScheme = 'light' | 'dark';

/** A foreground color and the tint that it is drawn on. */
interface TonePair {
  foreground: string;
  tint: string;
}

const HUES = {
  light: {
    teal: { foreground: '#0F766E', tint: '#D7F3EE' },
    blue: { foreground: '#1D4ED8', tint: '#DBEAFE' },
    indigo: { foreground: '#4338CA', tint: '#E0E7FF' },
    rose: { foreground: '#BE123C', tint: '#FFE4E6' },
    amber: { foreground: '#A14A08', tint: '#FEF3C7' },
    green: { foreground: '#15703A', tint: '#DCFCE7' },
    violet: { foreground: '#6D28D9', tint: '#EDE9FE' },
    red: { foreground: '#B91C1C', tint: '#FEE2E2' },
  },
  dark: {
    teal: { foreground: '#2DD4BF', tint: '#0F3A3B' },
    blue: { foreground: '#7DB4FB', tint: '#172B54' },
    indigo: { foreground: '#A5B4FC', tint: '#25265C' },
    rose: { foreground: '#FB8A9C', tint: '#4A1526' },
    amber: { foreground: '#FBBF24', tint: '#3A2A08' },
    green: { foreground: '#4ADE80', tint: '#14331F' },
    violet: { foreground: '#C4B5FD', tint: '#2E1F5E' },
    red: { foreground: '#FCA5A5', tint: '#451A1D' },
  },
} satisfies Record<ColorScheme, Record<string, TonePair>>;

const SURFACES = {
  light: {
    background: '#F5F7FB',
    card: '#FFFFFF',
    inset: '#EEF2F7',
    border: '#E2E8F0',
    text: '#0F172A',
    secondaryText: '#526074',
    onAccent: '#FFFFFF',
    scrim: 'rgba(15, 23, 42, 0.45)',
  },
  dark: {
    background: '#0B1120',
    card: '#151C2C',
    inset: '#1E2740',
    border: '#26304A',
    text: '#F1F5F9',
    secondaryText: '#A5B1C4',
    onAccent: '#0B1120',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

/** The hero card runs from the light accent to this color in both schemes, under white text. */
const HERO_END_COLORS = {
  teal: '#0B3F47',
  blue: '#172554',
  indigo: '#1E1B4B',
  rose: '#5F0F2A',
  amber: '#522405',
  green: '#0A3A22',
};

export type AccentName = keyof typeof HERO_END_COLORS;
export type Tone = 'accent' | 'blue' | 'green' | 'amber' | 'violet' | 'red' | 'neutral';
export type Theme = ReturnType<typeof createTheme>;

export function createTheme(scheme: ColorScheme, accentName: AccentName) {
  const surfaces = SURFACES[scheme];
  const { blue, green, amber, violet, red, [accentName]: accent } = HUES[scheme];
  const neutral = { foreground: surfaces.secondaryText, tint: surfaces.inset };
  const tones: Record<Tone, TonePair> = { accent, blue, green, amber, violet, red, neutral };
  const oppositeScheme = scheme === 'light' ? 'dark' : 'light';
  return {
    scheme,
    tones,
    heroGradient: [HUES.light[accentName].foreground, HERO_END_COLORS[accentName]] as const,
    colors: {
      ...surfaces,
      accent: accent.foreground,
      accentTint: accent.tint,
      success: green.foreground,
      warning: amber.foreground,
      danger: red.foreground,
      info: blue.foreground,
      onHero: '#FFFFFF',
      heroInset: 'rgba(0, 0, 0, 0.2)',
      heroHighlight: 'rgba(255, 255, 255, 0.08)',
      inverseSurface: surfaces.text,
      inverseText: surfaces.background,
      inverseAccent: HUES[oppositeScheme][accentName].foreground,
    },
  };
}

export type ColorName = keyof Theme['colors'];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

// No line heights: a fixed one clips Thai tone marks on a phone.
export const TEXT_VARIANTS = {
  display: { fontSize: 34, fontWeight: '700' },
  title: { fontSize: 26, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  subheading: { fontSize: 17, fontWeight: '600' },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
  tab: { fontSize: 11, fontWeight: '600' },
} as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 20px rgba(15, 23, 42, 0.2)',
} as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 640;
