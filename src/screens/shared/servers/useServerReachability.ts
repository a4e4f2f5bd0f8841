import { useEffect, useState } from 'react';
import type { Server, ServerStatus } from '@/domain/server';
import { useAppServices } from '../AppServicesContext';

/** Connects to the server on mount, unless it is connected, and gives `testing` until that ends. */
export function useServerReachability(server: Server): ServerStatus | 'testing' {
    const connection = useAppServices().clients.getConnection(server.id);
    const [isTesting, setIsTesting] = useState(() => connection.getVerifiedConnection() === null);

    useEffect(() => {
        void Promise.allSettled([connection.connect()]).then(() => setIsTesting(false));
    }, [connection]);

    return isTesting && server.status !== 'unauthorized' ? 'testing' : server.status;
}
