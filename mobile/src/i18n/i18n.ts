// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, and a user's text must not be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
