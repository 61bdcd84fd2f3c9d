const WHITE = '#FFFFFF';

/** Returns `hexColor` (#RRGGBB) with an `opacity` between 0 and 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

export const colors = {
  page: '#0D0D0F',
  card: '#18191B',
  /** The card color for use on a gradient or a sheet. */
  cardTranslucent: withOpacity(WHITE, 0.05),
  raised: '#242526',
  control: withOpacity(WHITE, 0.1),
  border: withOpacity(WHITE, 0.08),
  borderStrong: withOpacity(WHITE, 0.24),
  scrim: withOpacity('#000000', 0.64),
  transparent: 'transparent',

  text: WHITE,
  textSecondary: withOpacity(WHITE, 0.6),
  textPlaceholder: withOpacity(WHITE, 0.52),
  /** The main action or the selection. */
  primary: WHITE,
  onPrimary: '#0D0D0F',

  violet: '#9B93E4',
  /** Violet text on a violet gradient. */
  violetLight: '#CFC9FF',
  orange: '#FF8A24',
  blue: '#5AC8FA',
  green: '#3BDF32',
  yellow: '#FFE44D',
  red: '#FF5A5F',
  /** Red text on a raised or red-tinted surface, where `red` has too little contrast. */
  redLight: '#FF8589',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, card: 16, hero: 24, pill: 999 } as const;

/** Minimum heights of controls. `small` is also the minimum touch target. */
export const controlSizes = { small: 44, medium: 48, large: 56 } as const;

export const durationsMs = { short: 120, medium: 220, long: 300 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4, tint: 0.14, tintBorder: 0.36 } as const;

export const textVariants = {
  display: { role: 'title', fontSize: 48, lineHeight: 60 },
  title: { role: 'title', fontSize: 32, lineHeight: 42 },
  heading: { role: 'title', fontSize: 24, lineHeight: 32 },
  subheading: { role: 'title', fontSize: 18, lineHeight: 26 },
  bodyStrong: { role: 'strong', fontSize: 16, lineHeight: 22 },
  body: { role: 'regular', fontSize: 16, lineHeight: 22 },
  detailStrong: { role: 'strong', fontSize: 14, lineHeight: 20 },
  detail: { role: 'regular', fontSize: 14, lineHeight: 20 },
  captionStrong: { role: 'strong', fontSize: 13, lineHeight: 18 },
  caption: { role: 'regular', fontSize: 13, lineHeight: 18 },
  microStrong: { role: 'strong', fontSize: 11, lineHeight: 16 },
  micro: { role: 'regular', fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Poppins lacks Cyrillic and Vietnamese; scripts that Inter also lacks use the system font. */
export const fontsByTypeface = {
  poppins: {
    title: { fontFamily: 'Poppins_600SemiBold' },
    strong: { fontFamily: 'Inter_600SemiBold' },
    regular: { fontFamily: 'Inter_400Regular' },
  },
  inter: {
    title: { fontFamily: 'Inter_600SemiBold' },
    strong: { fontFamily: 'Inter_600SemiBold' },
    regular: { fontFamily: 'Inter_400Regular' },
  },
  system: {
    title: { fontFamily: 'System', fontWeight: '700' },
    strong: { fontFamily: 'System', fontWeight: '600' },
    regular: { fontFamily: 'System', fontWeight: '400' },
  },
} as const;

export type Typeface = keyof typeof fontsByTypeface;

export const MAX_FONT_SCALE = 2;
