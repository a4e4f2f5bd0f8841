import { useEffect, useState } from 'react';
import type { OfflineCache } from '@/store/offline-cache/createOfflineCache';
import { useAppServices } from './AppServicesContext';
import { useActiveServer, useIsOnline } from './servers/ActiveServerContext';

type DataLoader<Data> = (cache: OfflineCache, serverId: string) => Promise<Data>;

/**
 * Derives data from the offline cache while the server is not online, once per cache revision.
 * It returns undefined until then. `loadData` must be stable.
 */
export function useOfflineData<Data>(loadData: DataLoader<Data>): Data | undefined {
    const { offlineCache } = useAppServices();
    const serverId = useActiveServer().id;
    const isOnline = useIsOnline();
    const revision = offlineCache.getRevision();
    const [loaded, setLoaded] = useState<{ loadData: DataLoader<Data>; data: Data } | null>(null);
    if (isOnline && loaded) {
        setLoaded(null);
    }

    useEffect(() => {
        if (isOnline) {
            return;
        }
        let isCurrent = true;
        void loadData(offlineCache, serverId).then(
            data => isCurrent && setLoaded({ loadData, data }),
        );
        return () => {
            isCurrent = false;
        };
    }, [isOnline, loadData, offlineCache, revision, serverId]);

    return loaded?.loadData === loadData ? loaded.data : undefined;
}
