import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SignInResult } from '@/domain/server';
import { selectActiveServerId } from '@/store/servers';
import { saveSignIn } from '@/store/servers/thunks';
import type { RootNavigation } from '../../navigation/types';
import { useAppServices } from '../AppServicesContext';

/** Returns a function that saves the server and leaves the sign-in screens. It can reject as `tokenStorageFailed`. */
export function useSaveSignIn(): (result: SignInResult) => Promise<void> {
    const { store, flushState } = useAppServices();
    const navigation = useNavigation<RootNavigation>();

    return useCallback(
        async result => {
            const previousServerId = selectActiveServerId(store.getState());
            await store.dispatch(saveSignIn(result));
            // A change of the active server resets the navigator by itself.
            if (selectActiveServerId(store.getState()) === previousServerId) {
                navigation.popTo('Tabs');
            }
            await flushState();
        },
        [store, flushState, navigation],
    );
}
