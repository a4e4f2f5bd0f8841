import { createContext } from 'react';
import type { Server } from '@/domain/server';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { useRequiredContext } from '@/utility/useRequiredContext';
import { useAppServices } from '../AppServicesContext';

export const ActiveServerContext = createContext<Server | null>(null);

/** For screens behind the sign-in. They are remounted when another server becomes active. */
export function useActiveServer(): Server {
    return useRequiredContext(ActiveServerContext, 'ActiveServerContext');
}

export function useActiveClient(): MediaServerClient {
    return useAppServices().clients.getClient(useActiveServer().id);
}

/** False while the server is offline or signed out: playback and writes are then disabled. */
export function useIsOnline(): boolean {
    return useActiveServer().status === 'online';
}

/** True only while the server is unreachable, which is when items carry the Offline badge. */
export function useIsOffline(): boolean {
    return useActiveServer().status === 'offline';
}
