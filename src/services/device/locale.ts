import { getLocales } from 'expo-localization';

import { createDateFormat } from '@/domain/dateFormat';
import type { LocaleService } from '@/services/system';

const FALLBACK_LANGUAGE_TAG = 'en-GB';

/** Hermes on iOS ignores the numberingSystem and calendar options, as in th-TH or bn-BD. */
function hasLatinGregorianDates(languageTag: string): boolean {
  return createDateFormat(languageTag, { year: 'numeric' })
    .format(new Date('2033-06-15'))
    .includes('2033');
}

export const locale: LocaleService = {
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    return {
      languageTag: hasLatinGregorianDates(languageTag) ? languageTag : FALLBACK_LANGUAGE_TAG,
      countryCode: regionCode,
    };
  },
};
