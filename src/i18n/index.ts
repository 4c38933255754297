// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Also merges the "errors" of all features, because an error's reason names no feature. */
function createResource(catalogue: Record<string, object>): ResourceLanguage {
  const errorMessages = Object.values(catalogue).map((feature) =>
    'errors' in feature ? feature.errors : {},
  );
  return { translation: { ...catalogue, errors: Object.assign({}, ...errorMessages) as object } };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: createResource(en), de: createResource(de) },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
