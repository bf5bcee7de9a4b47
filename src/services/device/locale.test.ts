import { locale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'th-TH', regionCode: 'TH' }],
}));

it("reports the phone's language tag and country", () => {
  expect(locale.getLocale()).toEqual({ languageTag: 'th-TH', countryCode: 'TH' });
});

it('falls back to en-GB when the engine ignores the Gregorian calendar option', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce({ format: () => '2576' });

  expect(locale.getLocale().languageTag).toBe('en-GB');
});
