import type { ClientContext, RequestTimeouts } from '@/media-servers/ServerConnection';
import type { PlatformServices } from '@/platform/PlatformServices';

export interface Timeouts extends RequestTimeouts {
    /** The interval between probes of an offline server. */
    reconnectIntervalMs: number;
    signInPollIntervalMs: number;
    signInDeadlineMs: number;
    videoStallMs: number;
    djRequestMs: number;
}

/** What an entry point supplies besides its `PlatformServices`. */
export interface AppConfig {
    /** Null hides the AI DJ. */
    djRelayUrl: string | null;
    plexUrls: ClientContext['plexUrls'];
    timeouts: Timeouts;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
    localProbeMs: 3_000,
    remoteProbeMs: 10_000,
    requestMs: 15_000,
    subtitleMs: 300_000,
    reconnectIntervalMs: 5_000,
    signInPollIntervalMs: 2_000,
    signInDeadlineMs: 600_000,
    videoStallMs: 30_000,
    djRequestMs: 30_000,
};

export function getClientContext({ device }: PlatformServices, config: AppConfig): ClientContext {
    return { device, timeouts: config.timeouts, plexUrls: config.plexUrls };
}
