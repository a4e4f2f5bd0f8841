import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { ServerAddress } from '@/domain/server';
import type { PlexResource } from '@/media-servers/plex/account/mapResource';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { findReachableAddress } from '@/media-servers/plex/account/servers';
import { addActiveListener } from '@/platform/addActiveListener';
import { usePlatform } from '@/platform/PlatformContext';

export type ProbeResult = ServerAddress | 'testing' | 'offline';

interface ServerProbes {
    getResult(resource: PlexResource): ProbeResult;
    repeatProbe(resource: PlexResource): void;
}

export function isReachable(result: ProbeResult): result is ServerAddress {
    return typeof result === 'object';
}

/** Tests the connections of all servers at once. */
export function useServerProbes(context: AccountContext, resources: PlexResource[]): ServerProbes {
    const { appLifecycle } = usePlatform();
    const [results, setResults] = useState<Record<string, ProbeResult>>({});

    const probeServer = useCallback(
        async (resource: PlexResource) => {
            const address = await findReachableAddress(context, resource);
            setResults(current => ({ ...current, [resource.machineId]: address ?? 'offline' }));
        },
        [context],
    );

    function getResult(resource: PlexResource): ProbeResult {
        return results[resource.machineId] ?? 'testing';
    }

    function repeatProbe(resource: PlexResource): void {
        setResults(current => ({ ...current, [resource.machineId]: 'testing' }));
        void probeServer(resource);
    }

    // The first LAN request on iOS fails while the local network prompt is on screen.
    const probeAfterResume = useEffectEvent(() => {
        resources
            .filter(resource => {
                const result = getResult(resource);
                return !isReachable(result) || result.type !== 'local';
            })
            .forEach(repeatProbe);
    });

    useEffect(() => {
        resources.forEach(resource => void probeServer(resource));
        return addActiveListener(appLifecycle, () => probeAfterResume());
    }, [resources, probeServer, appLifecycle]);

    return { getResult, repeatProbe };
}
