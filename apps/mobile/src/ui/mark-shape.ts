/** The Kickstand mark: a leaning K, propped up by its own leg. The app's icons are drawn from it. */
export const MARK = {
  size: 48,
  body: 'M12 4h9l-3 15L33 4h12L16.2 29 13 44H4z',
  stand: 'M21 28l7-6 10.5 16H44l-1.2 6H32z',
} as const;
