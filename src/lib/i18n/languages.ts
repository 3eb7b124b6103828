export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Lacet opens in French whatever the language of the phone. */
export const DEFAULT_LANGUAGE: Language = 'fr';
