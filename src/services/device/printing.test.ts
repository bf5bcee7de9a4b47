import { printAsync } from 'expo-print';

import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('prints the HTML without writing a file', async () => {
  await printing.printHtml('<p>Plan</p>');

  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p>Plan</p>',
    margins: { top: 40, bottom: 40, left: 0, right: 0 },
    textZoom: 100,
  });
});

it('resolves when the user closes the dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printHtml('<p>Plan</p>')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(printing.printHtml('<p>Plan</p>')).rejects.toBe(error);
});
