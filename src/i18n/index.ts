// Hermes lacks Intl.PluralRules, which i18next reads at initialisation.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSettingsStore } from '../stores/settings';
import { DEFAULT_LANGUAGE } from './languages';
import * as ca from './locales/ca';
import * as en from './locales/en';
import * as es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { es, ca, en },
  lng: useSettingsStore.getState().language,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});
