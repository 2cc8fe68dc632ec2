import type { Language } from '../lib/api.gen';

export const LANGUAGES = ['es', 'ca', 'en'] as const satisfies Language[];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that riders find theirs whatever the current one. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  es: 'Español',
  ca: 'Català',
  en: 'English',
};

/** Fixed per language, so that figures match those in the texts that the server writes. */
export const LOCALE_TAGS: Record<Language, string> = { es: 'es-ES', ca: 'ca-ES', en: 'en-GB' };

/** Returns the first supported language among the BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? DEFAULT_LANGUAGE;
}
