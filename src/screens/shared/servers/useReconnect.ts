import { useCallback, useState } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { reconnectServer } from '@/store/servers/thunks';

interface Reconnect {
    isReconnecting: boolean;
    reconnect(): Promise<void>;
}

export function useReconnect(serverId: string): Reconnect {
    const dispatch = useAppDispatch();
    const [isReconnecting, setIsReconnecting] = useState(false);

    const reconnect = useCallback(async () => {
        setIsReconnecting(true);
        await dispatch(reconnectServer(serverId));
        setIsReconnecting(false);
    }, [dispatch, serverId]);

    return { isReconnecting, reconnect };
}
