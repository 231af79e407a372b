import type { ModuleId } from '@/domain/steps';

const SHARED_COLORS = {
  primary: '#2E7D32',
  'on-primary': '#FFFFFF',
  'hero-start': '#047857',
  'hero-end': '#065F46',
  'hero-subtle': '#ECFDF5',
  'hero-overlay': '#FFFFFF24',
  'hero-inset': '#064E3B99',
  highlight: '#FACC15',
  'on-highlight': '#064E3B',
  danger: '#B91C1C',
  'below-goal': '#D97706',
  scrim: '#00000080',
  thumb: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#FFFFFF',
  cream: '#F9FAF5',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  panel: '#F9FAF5',
  muted: '#F3F4F6',
  line: '#E5E7EB',
  control: '#8B929E',
  halo: '#FFFFFF80',
  ink: '#171717',
  secondary: '#5F6672',
  success: '#256427',
  'success-fill': '#F0FDF4',
  'success-line': '#BBF7D0',
  warning: '#B45309',
  'warning-fill': '#FFFBEB',
  'warning-line': '#FDE68A',
  error: '#B91C1C',
  'error-fill': '#FEF2F2',
  'error-line': '#FECACA',
  'mouth-skin': '#F0BE9B',
  'mouth-nasal': '#E0A482',
  'mouth-outline': '#9C5B42',
  'mouth-cavity': '#5C1F30',
  'mouth-lip': '#DE8579',
  'mouth-palate': '#F4A9A3',
  'mouth-bone': '#FCEBD7',
  'mouth-tongue': '#F2708A',
  'mouth-tongue-shade': '#C23F5E',
  'mouth-teeth': '#FFFFFF',
  'mouth-airflow': '#0EA5E9',
  'mouth-label': '#171717',
  'mouth-label-fill': '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorTokens = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ColorTokens = {
  ...LIGHT_COLORS,
  page: '#0C0E0D',
  cream: '#0C0E0D',
  card: '#131614',
  raised: '#2A2E2C',
  panel: '#131614',
  muted: '#1A1D1C',
  line: '#2A2E2C',
  control: '#68716C',
  // Nearly opaque, because gray and black pictures disappear on a dark disc.
  halo: '#FFFFFFE0',
  ink: '#F0F2F1',
  secondary: '#9AA39E',
  success: '#4ADE80',
  'success-fill': '#10251A',
  'success-line': '#1B4D1E',
  warning: '#FBBF24',
  'warning-fill': '#271E0B',
  'warning-line': '#574010',
  error: '#FCA5A5',
  'error-fill': '#2A1313',
  'error-line': '#5B2020',
};

export const COLORS: Record<ColorScheme, ColorTokens> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Gradient = readonly [string, string];

export interface ModuleColors {
  /** Small tiles keep this pastel gradient in both schemes. */
  tileGradient: Gradient;
  tileText: string;
  cardGradient: Gradient;
  accent: string;
}

function defineLightModule(gradient: Gradient, accent: string, tileText: string): ModuleColors {
  return { tileGradient: gradient, tileText, cardGradient: gradient, accent };
}

const LIGHT_MODULES = {
  R: defineLightModule(['#FFEDD5', '#FED7AA'], '#C2410C', '#9A3412'),
  S: defineLightModule(['#DBEAFE', '#BFDBFE'], '#1D4ED8', '#1D4ED8'),
  L: defineLightModule(['#EDE9FE', '#DDD6FE'], '#6D28D9', '#6D28D9'),
};

export const MODULE_COLORS: Record<ColorScheme, Record<ModuleId, ModuleColors>> = {
  light: LIGHT_MODULES,
  // The dark drill card is the card color tinted 15% with the accent.
  dark: {
    R: { ...LIGHT_MODULES.R, accent: '#FDBA74', cardGradient: ['#362F22', '#362F22'] },
    S: { ...LIGHT_MODULES.S, accent: '#93C5FD', cardGradient: ['#263037', '#263037'] },
    L: { ...LIGHT_MODULES.L, accent: '#C4B5FD', cardGradient: ['#2E2E37', '#2E2E37'] },
  },
};

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  heading: 'Nunito_800ExtraBold',
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  strong: 'Figtree_700Bold',
} as const;

export const MOTION_MS = { fast: 150, slow: 300 } as const;
