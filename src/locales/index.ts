import { en } from './en';
import { th } from './th';
import { zh } from './zh';

export const LANGUAGES = ['en', 'th', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Translations = typeof en;

// Hermes has no Intl.PluralRules, so i18next looks up `_one` and `_other` in every language. Thai and
// Chinese therefore give both keys the same text.
export const translations: Record<Language, Translations> = { en, th, zh };
