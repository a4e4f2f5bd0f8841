import type { ConnectionType, ServerAddress } from '@/domain/server';
import { isPrivateHost } from '@/utility/serverAddress';
import { readBoolean, readNumber, readRecord, readString } from '../../readJson';
import { readRecords, type Fields } from '../mappers/readFields';

/** A server that the account may use. Holds a token: keep it out of Redux and storage. */
export interface PlexResource {
    machineId: string;
    name: string;
    isOwned: boolean;
    /** Null for an owned server. */
    ownerName: string | null;
    serverToken: string;
    addresses: ServerAddress[];
    /** Whether the phone had the server's public address at the time of the request. */
    isOnServerNetwork: boolean;
}

const CONNECTION_URI = /^(https?):\/\/(\[[^\]]+\]|[^/:?#@]+)(?::\d+)?(?:\/[^?#]*)?$/i;

function getConnectionType(connection: Fields): ConnectionType {
    if (readBoolean(connection.relay)) {
        return 'plexRelay';
    }
    return readBoolean(connection.local) ? 'local' : 'remote';
}

/** Skips a plain HTTP URL with a public host, which would expose the token. */
function mapAddress(connection: Fields, isHttpsRequired: boolean): ServerAddress | null {
    const [uri, scheme, host] = readString(connection.uri)?.match(CONNECTION_URI) ?? [];
    if (uri === undefined || host === undefined) {
        return null;
    }
    if (scheme?.toLowerCase() === 'http' && (isHttpsRequired || !isPrivateHost(host))) {
        return null;
    }
    return { url: uri.replace(/\/+$/, ''), type: getConnectionType(connection) };
}

/** DNS rebinding protection or an internet outage stops a local plex.direct name from resolving. */
function mapFallbackAddress(connection: Fields): ServerAddress | null {
    const address = readString(connection.address);
    const port = readNumber(connection.port);
    if (getConnectionType(connection) !== 'local' || address === null || port === null) {
        return null;
    }
    const host = address.includes(':') ? `[${address}]` : address;
    const url = `http://${host}:${port}`;
    const isAllowed = CONNECTION_URI.exec(url)?.[2] === host && isPrivateHost(host);
    return isAllowed ? { url, type: 'local', isFallback: true } : null;
}

function mapAddresses(resource: Fields): ServerAddress[] {
    const isHttpsRequired = readBoolean(resource.httpsRequired);
    const connections = readRecords(resource.connections).sort(
        (first, second) => Number(readBoolean(first.IPv6)) - Number(readBoolean(second.IPv6)),
    );
    const addresses = [
        ...connections.map(connection => mapAddress(connection, isHttpsRequired)),
        ...(isHttpsRequired ? [] : connections.map(mapFallbackAddress)),
    ].filter(address => address !== null);
    return addresses.filter(
        ({ url }, index) => addresses.findIndex(other => other.url === url) === index,
    );
}

/** Gives null for a device that is no server, such as a player. */
export function mapResource(value: unknown): PlexResource | null {
    const resource = readRecord(value);
    const machineId = readString(resource.clientIdentifier);
    const serverToken = readString(resource.accessToken);
    const isServer = readString(resource.provides)?.split(',').includes('server');
    if (!isServer || machineId === null || serverToken === null) {
        return null;
    }
    return {
        machineId,
        name: readString(resource.name) ?? machineId,
        isOwned: readBoolean(resource.owned),
        ownerName: readString(resource.sourceTitle),
        serverToken,
        addresses: mapAddresses(resource),
        isOnServerNetwork: readBoolean(resource.publicAddressMatches),
    };
}
