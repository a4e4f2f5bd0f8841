import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { addCleanup } from '../support/cleanup';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call it before rendering. The returned function presses Back as Android does: the newest
 * listener comes first, and the first one to return true ends the event.
 */
export function setUpAndroidBack(): () => void {
    let listeners: BackListener[] = [];
    const spy = jest
        .spyOn(BackHandler, 'addEventListener')
        .mockImplementation((_name, listener) => {
            listeners = [listener, ...listeners];
            return {
                remove: () => void (listeners = listeners.filter(other => other !== listener)),
            };
        });
    addCleanup(() => spy.mockRestore());

    return () =>
        act(() => {
            listeners.some(listener => listener({ type: 'hardwareBackPress', timeStamp: 0 }));
        });
}
