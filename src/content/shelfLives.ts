/** The quick choices for an expiry date, counted from today. */
export const SHELF_LIVES = [
  { label: '6 months', monthCount: 6 },
  { label: '1 year', monthCount: 12 },
  { label: '2 years', monthCount: 24 },
] as const;
