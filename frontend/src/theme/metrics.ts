export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, hero: 32, full: 999 } as const;

export const sizes = { touch: 44, input: 52, button: 54, topBar: 56 } as const;

/** Spread one into a style. */
export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
  raised: { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 10px 24px rgba(0, 0, 0, 0.14)' },
  panel: { boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.12)' },
  button: { boxShadow: '0 4px 10px rgba(4, 120, 87, 0.26)' },
} as const;
