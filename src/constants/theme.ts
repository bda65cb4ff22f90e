export type ColorScheme = 'light' | 'dark';

/** An accent: a text colour and the tint that it is legible on. */
export type Tone =
  'primary' | 'neutral' | 'green' | 'amber' | 'red' | 'blue' | 'violet' | 'cyan' | 'pink';

const LIGHT_COLORS = {
  background: '#F4F7F5',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF2F0',
  primaryTint: '#EAF4EE',
  outlineVariant: '#E5ECE9',
  outline: '#86918C',
  onSurface: '#0D0F0E',
  onSurfaceVariant: '#3A4844',
  onSurfaceMuted: '#67706D',
  primary: '#346556',
  onPrimary: '#FFFFFF',
  hero: '#346556',
  onHero: '#FFFFFF',
  onHeroMuted: '#EAF4EE',
  heroRing: 'rgba(255, 255, 255, 0.07)',
  heroOutline: 'rgba(255, 255, 255, 0.6)',
  heroTrack: 'rgba(255, 255, 255, 0.25)',
  tabBar: '#1C1C1E',
  onTabBar: '#FFFFFF',
  onTabBarMuted: '#9A9A9E',
  chartRed: '#B91C1C',
  chartAmber: '#D97706',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#121514',
  surface: '#1E2422',
  surfaceVariant: '#29312E',
  primaryTint: '#20362F',
  outlineVariant: '#303936',
  outline: '#717D78',
  onSurface: '#F1F5F3',
  onSurfaceVariant: '#C9D3CF',
  onSurfaceMuted: '#9AA5A0',
  primary: '#7CC4AB',
  onPrimary: '#0D1F19',
  hero: '#204036',
  tabBar: '#29312E',
  onTabBarMuted: '#9AA5A0',
  chartRed: '#F87171',
  chartAmber: '#F7C667',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  tones: Record<Tone, { accent: string; tint: string }>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    tones: {
      primary: { accent: LIGHT_COLORS.primary, tint: LIGHT_COLORS.primaryTint },
      neutral: { accent: LIGHT_COLORS.onSurfaceVariant, tint: LIGHT_COLORS.surfaceVariant },
      green: { accent: '#166534', tint: '#DCFCE7' },
      amber: { accent: '#92400E', tint: '#FEF3C7' },
      red: { accent: '#B91C1C', tint: '#FEE2E2' },
      blue: { accent: '#1D4ED8', tint: '#DBEAFE' },
      violet: { accent: '#6D28D9', tint: '#EDE9FE' },
      cyan: { accent: '#0E6880', tint: '#DDF3F8' },
      pink: { accent: '#A8235F', tint: '#FCE7F3' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    tones: {
      primary: { accent: DARK_COLORS.primary, tint: DARK_COLORS.primaryTint },
      neutral: { accent: DARK_COLORS.onSurfaceVariant, tint: DARK_COLORS.surfaceVariant },
      green: { accent: '#86E0A5', tint: '#173523' },
      amber: { accent: '#F7C667', tint: '#3A2C10' },
      red: { accent: '#FCA5A5', tint: '#431C1C' },
      blue: { accent: '#9DC1FD', tint: '#1A2B4A' },
      violet: { accent: '#C9B8FD', tint: '#2E2450' },
      cyan: { accent: '#7DD6EA', tint: '#13343D' },
      pink: { accent: '#F7A8CD', tint: '#431B30' },
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Spacing = keyof typeof SPACING;

export const RADII = {
  chip: 6,
  field: 10,
  button: 12,
  card: 14,
  hero: 16,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const CARD_PADDING = 14;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 62;
export const TAB_BAR_INSET = 14;
export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.22)';
/** Above this font scale, titles and tab labels appear at full size outside their bars. */
export const MAX_BAR_FONT_SCALE = 1.3;
