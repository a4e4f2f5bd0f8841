import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../PlatformServices';

/** Separates tokens from the other aliases in Android's keystore. */
const SERVICE_PREFIX = 'app.foyer.player.token.';

export function createTokenStorage(): TokenStorage {
    return {
        async getToken(tokenRef) {
            const entry = await Keychain.getGenericPassword({ service: SERVICE_PREFIX + tokenRef });
            return entry === false ? null : entry.password;
        },
        async setToken(tokenRef, token) {
            // Music reads the token while the phone is locked, and no backup may hold it.
            const result = await Keychain.setGenericPassword(tokenRef, token, {
                service: SERVICE_PREFIX + tokenRef,
                accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
                storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
            });
            if (result === false) {
                throw new Error(`The keychain rejected the write (tokenRef: ${tokenRef})`);
            }
        },
        async deleteToken(tokenRef) {
            await Keychain.resetGenericPassword({ service: SERVICE_PREFIX + tokenRef });
        },
        async getTokenRefs() {
            const services = await Keychain.getAllGenericPasswordServices();
            return services
                .filter(service => service.startsWith(SERVICE_PREFIX))
                .map(service => service.slice(SERVICE_PREFIX.length));
        },
    };
}
