export type ServerKind = 'plex' | 'jellyfin';

export type ServerStatus = 'online' | 'offline' | 'unauthorized';

export type ConnectionType = 'local' | 'remote' | 'plexRelay';

export interface ServerAddress {
    /** Base URL with any path prefix and no trailing slash. */
    url: string;
    type: ConnectionType;
    /** Plex's plain-HTTP LAN address, used only when no other address responds. */
    isFallback?: boolean;
}

/** One user on one media server. Two users of a server are two records that share nothing. */
export interface Server {
    /** Local UUID. */
    id: string;
    kind: ServerKind;
    name: string;
    /** The id that the server reports. A URL must return it before it receives a token. */
    machineId: string;
    /** Jellyfin's DeviceId or Plex's client identifier. Tokens are bound to it. */
    clientId: string;
    addresses: ServerAddress[];
    /** The URL selected last. It is kept while offline, because it is the key of cached artwork. */
    activeUrl: string | null;
    userId: string;
    userName: string;
    /** True for a Plex Home user with a PIN. */
    isPinProtected: boolean;
    /** Key of the `Credentials` in secure storage. */
    tokenRef: string;
    /** Epoch milliseconds, like every `…At` field. */
    addedAt: number;
    lastReachableAt: number | null;
    status: ServerStatus;
}

/** Stored in the keychain only. Never put this in Redux state, an action or a log line. */
export interface Credentials {
    serverToken: string;
    /** The selected user's plex.tv token; null for Jellyfin. */
    accountToken: string | null;
}

export interface SignInResult {
    server: Omit<Server, 'id' | 'tokenRef' | 'addedAt' | 'lastReachableAt' | 'status'>;
    credentials: Credentials;
}
