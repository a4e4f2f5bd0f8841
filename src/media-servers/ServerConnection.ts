import type { ConnectionType, Credentials, Server, ServerAddress } from '@/domain/server';
import type { DeviceInfo } from '@/platform/PlatformServices';
import type { RequestOptions } from './sendRequest';

export interface RequestTimeouts {
    localProbeMs: number;
    remoteProbeMs: number;
    requestMs: number;
    subtitleMs: number;
}

/** What clients and sign-in flows of both kinds are constructed with. */
export interface ClientContext {
    device: DeviceInfo;
    timeouts: RequestTimeouts;
    /** Base URLs of Plex's account service and of its browser sign-in page. */
    plexUrls: { accountApi: string; signInPage: string };
}

/** A URL that has returned the saved server's id, and may therefore receive the token. */
export interface VerifiedConnection {
    baseUrl: string;
    /** Never `local` on a cellular network. */
    type: ConnectionType;
    credentials: Credentials;
    /** The headers of an authorized request. */
    headers: Record<string, string>;
}

/** URL selection, the identity check and the 401 retry of one saved server. */
export interface ServerConnection {
    getServer(): Server;
    /** Selects a URL unless one is verified. Concurrent calls share one selection. */
    connect(): Promise<VerifiedConnection>;
    /** Null until a URL is verified, and again after `invalidate`. */
    getVerifiedConnection(): VerifiedConnection | null;
    /** Sends an authorized request and resolves with its parsed body. */
    request(options: RequestOptions): Promise<unknown>;
    /** Makes the next request select a URL again. */
    invalidate(): void;
}

export interface ServerIdentity {
    machineId: string;
    /** The base URL after redirects. */
    baseUrl: string;
}

export type AuthorizationCheck =
    /** The token works, so the 401 concerned the requested resource only. */
    | { result: 'valid' }
    | { result: 'revoked' }
    /** Repeat the request once with these credentials. */
    | { result: 'retry'; credentials: Credentials };

/** The parts of a connection that differ between Plex and Jellyfin. */
export interface ServerProtocol {
    /** Sends no token. */
    readIdentity(baseUrl: string, timeoutMs: number): Promise<ServerIdentity>;
    createHeaders(server: Server, credentials: Credentials): Record<string, string>;
    /** Runs once after a 401. */
    checkAuthorization(server: Server, connection: VerifiedConnection): Promise<AuthorizationCheck>;
    /** Reads the server's current addresses after every saved one has failed. */
    discoverAddresses?(server: Server, credentials: Credentials): Promise<ServerAddress[]>;
    /** Whether the phone is now on the server's own network, where a fallback address is safe. */
    isOnServerNetwork?(server: Server, credentials: Credentials): Promise<boolean>;
}
