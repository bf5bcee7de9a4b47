import { getLocales } from 'expo-localization';

import type { LocaleService } from '@/services/system';

export const locale: LocaleService = {
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    return { languageTag, countryCode: regionCode };
  },
};
