import { getGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ERROR_CODE: {
    AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
    INTERNAL_ERROR: 'E_INTERNAL_ERROR',
  },
  getGenericPassword: jest.fn(),
}));

test('returns the stored value', async () => {
  getGenericPassword.mockResolvedValue({ password: 'token-1' });

  expect(await secureStorage.getItem('sessionToken')).toBe('token-1');
});

test('returns null for a missing entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('returns null for an entry that cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('rejects while the key store is inaccessible', async () => {
  getGenericPassword.mockRejectedValue({ code: 'E_STORAGE_ACCESS_ERROR' });

  await expect(secureStorage.getItem('sessionToken')).rejects.toEqual({
    code: 'E_STORAGE_ACCESS_ERROR',
  });
});
