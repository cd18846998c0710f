const MIB = 1024 * 1024;

/** Lengths of text, in characters as `countCharacters` counts them. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 40 },
  about: { min: 0, max: 1000 },
  password: { min: 10, max: 128 },
  horseName: { min: 1, max: 40 },
  colour: { min: 1, max: 40 },
  loanTerms: { min: 20, max: 1000 },
  description: { min: 0, max: 3000 },
  keywords: { min: 0, max: 200 },
  note: { min: 0, max: 1000 },
  message: { min: 1, max: 2000 },
  reportReason: { min: 1, max: 500 },
} as const;

export const MEDIA_LIMITS = {
  photo: { count: 10, bytes: 15 * MIB, pixels: 120_000_000 },
  video: { count: 3, bytes: 500 * MIB, seconds: 90 },
} as const;

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_STABLE_SIZE = 200;
export const MAX_SAVED_SEARCHES = 20;
