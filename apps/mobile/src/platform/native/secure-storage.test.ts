import * as Keychain from 'react-native-keychain';
import { secureStorage } from './secure-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
const { getGenericPassword, setGenericPassword } = jest.mocked(Keychain);

test('an absent item reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await secureStorage.getItem('account')).toBeNull();
});

test('a locked keychain rejects instead of reading as absent', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(secureStorage.getItem('account')).rejects.toThrow('not allowed');
});

test('an item is readable during a wake and bound to the device', async () => {
  setGenericPassword.mockResolvedValue({ service: 'account' });
  await secureStorage.setItem('account', 'secret');
  expect(setGenericPassword).toHaveBeenLastCalledWith(expect.any(String), 'secret', {
    service: 'account',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that stored nothing rejects', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(secureStorage.setItem('account', 'secret')).rejects.toThrow('key=account');
});
