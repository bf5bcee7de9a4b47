import { Linking, Platform } from 'react-native';

import { phone } from './phone';

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
});

it('opens the dialer with the URL unchanged', async () => {
  await phone.openDialer('tel:%2B15550100');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:%2B15550100');
});

it('rejects on a device without a dialer', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await expect(phone.openDialer('tel:5550100')).rejects.toThrow('Unable to open URL');
});

it('treats a rejection from an available dialer as a declined call on iOS only', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));

  const [{ status }] = await Promise.allSettled([phone.openDialer('tel:5550100')]);

  expect(status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});

it("encodes the message body in the platform's sms URL format", async () => {
  await phone.composeMessage('Home & OK');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'sms:&body=Home%20%26%20OK', android: 'sms:?body=Home%20%26%20OK' }),
  );
});
