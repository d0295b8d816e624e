import { getLocales } from 'react-native-localize';

export const locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
};
