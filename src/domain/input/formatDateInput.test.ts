import { createFormatter } from '../formatter';
import { formatDateInput } from './formatDateInput';
import { parseDate } from './parseDate';

it.each(['en-US', 'de-DE', 'mn-MN', 'ga-IE'])(
  'is read back as the same date in %s',
  (languageTag) => {
    const text = formatDateInput('2027-09-14', createFormatter(languageTag, 'metric'));

    expect(parseDate(text, languageTag)).toEqual({ value: '2027-09-14' });
  },
);
