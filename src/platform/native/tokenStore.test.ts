import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { nativeTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async (_username, _password, { service }) => ({ service })),
}));

test('stores a token for this device only, without a biometric prompt', async () => {
  await nativeTokenStore.writeToken('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('ebba', 'token', {
    service: 'app.ebba.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain reports that it stored nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(nativeTokenStore.writeToken('session', 'token')).rejects.toThrow('did not store');
});

test('reads an empty entry as null', async () => {
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await nativeTokenStore.readToken('session')).toBeNull();
});
