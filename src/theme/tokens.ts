export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24, xxxl: 32 } as const;

/** Horizontal distances from the screen edge. */
export const inset = { card: 10, page: 20, cardContent: 10 + spacing.xl } as const;

export const radius = {
  checkbox: 9,
  input: 14,
  button: 16,
  card: 18,
  addButton: 20,
  sheet: 28,
  pill: 999,
} as const;

export const minHeight = {
  chip: 36,
  strip: 36,
  touchTarget: 44,
  fieldRow: 52,
  button: 52,
  addButton: 58,
  listRow: 62,
} as const;

export const iconSize = { chip: 18, row: 22, standard: 24 } as const;

/** Animation durations in milliseconds. */
export const duration = { fast: 150, standard: 250 } as const;

export const pressFeedback = { scale: 0.96, opacity: 0.6 } as const;
