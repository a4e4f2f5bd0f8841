import { useCallback, useEffect, useState } from 'react';
import { useAppServices } from '../shared/AppServicesContext';

export interface InternetConnection {
    isConnected: boolean;
    recheckConnection(): void;
}

/** Whether the phone has any network. Only a request shows whether that reaches the internet. */
export function useInternetConnection(): InternetConnection {
    const { network } = useAppServices().platform;
    const [isConnected, setIsConnected] = useState(true);

    const recheckConnection = useCallback(() => {
        void network.getState().then(state => setIsConnected(state.isConnected));
    }, [network]);

    useEffect(() => {
        recheckConnection();
        return network.addListener(state => setIsConnected(state.isConnected));
    }, [network, recheckConnection]);

    return { isConnected, recheckConnection };
}
