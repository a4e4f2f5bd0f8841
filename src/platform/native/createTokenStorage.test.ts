import * as Keychain from 'react-native-keychain';
import { createTokenStorage } from './createTokenStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'aesGcmNoAuth' },
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    getAllGenericPasswordServices: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const SERVICE = 'app.foyer.player.token.ref-1';
const ENTRY = { service: SERVICE, storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };
const storage = createTokenStorage();

it('writes an entry that is readable while locked and stays on the device', async () => {
    keychain.setGenericPassword.mockResolvedValue(ENTRY);

    await storage.setToken('ref-1', 'secret');

    expect(keychain.setGenericPassword).toHaveBeenCalledWith('ref-1', 'secret', {
        service: SERVICE,
        accessible: 'afterFirstUnlockThisDeviceOnly',
        storage: 'aesGcmNoAuth',
    });
});

it('rejects a refused write', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(storage.setToken('ref-1', 'secret')).rejects.toThrow('tokenRef: ref-1');
});

it('reads a token', async () => {
    keychain.getGenericPassword.mockResolvedValue({
        ...ENTRY,
        username: 'ref-1',
        password: 'secret',
    });

    await expect(storage.getToken('ref-1')).resolves.toBe('secret');
});

it('resolves null for a missing entry', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    await expect(storage.getToken('ref-1')).resolves.toBeNull();
});

it('rejects a failed read', async () => {
    keychain.getGenericPassword.mockRejectedValue(new Error('-25308'));

    await expect(storage.getToken('ref-1')).rejects.toThrow('-25308');
});

it('deletes the entry of one tokenRef', async () => {
    await storage.deleteToken('ref-1');

    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
});

it('lists only its own entries', async () => {
    keychain.getAllGenericPasswordServices.mockResolvedValue([SERVICE, 'warmingUp']);

    await expect(storage.getTokenRefs()).resolves.toEqual(['ref-1']);
});
