// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import dayjs from 'dayjs';
import 'dayjs/locale/zh-cn';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';
import * as simplifiedChinese from './zh-CN';

export const LANGUAGE_NAMES = { 'zh-CN': '简体中文', en: 'English' };

/** A feature's file may have its own `errors` and `notificationTypes`, which are merged by name. */
function mergeFeatures(features) {
  const mergeSections = sectionName =>
    Object.assign(
      {},
      features[sectionName],
      ...Object.values(features).map(feature => feature[sectionName]),
    );
  return {
    translation: {
      ...features,
      errors: mergeSections('errors'),
      notificationTypes: mergeSections('notificationTypes'),
    },
  };
}

i18next.use(initReactI18next).init({
  resources: {
    en: mergeFeatures(english),
    'zh-CN': mergeFeatures(simplifiedChinese),
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Selects Simplified Chinese for any Chinese `languageTag`, and English for the rest. */
export function applyLanguage(languageTag) {
  const language = languageTag.startsWith('zh') ? 'zh-CN' : 'en';
  dayjs.locale(language.toLowerCase());
  i18next.changeLanguage(language);
}
