import type { ConnectionType, ServerAddress } from '@/domain/server';
import { formatBaseUrl, isPrivateHost, parseServerAddress } from '@/utility/serverAddress';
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

function getConnectionType(connection: Fields): ConnectionType {
    if (readBoolean(connection.relay)) {
        return 'plexRelay';
    }
    return readBoolean(connection.local) ? 'local' : 'remote';
}

/** Skips a plain HTTP URL with a public host, which would expose the token. */
function mapAddress(connection: Fields, isHttpsRequired: boolean): ServerAddress | null {
    const address = parseServerAddress(readString(connection.uri) ?? '');
    if (!address?.scheme) {
        return null;
    }
    if (address.scheme === 'http' && (isHttpsRequired || !isPrivateHost(address.host))) {
        return null;
    }
    return { url: formatBaseUrl(address.scheme, address), type: getConnectionType(connection) };
}

/** DNS rebinding protection or an internet outage stops a local plex.direct name from resolving. */
function mapFallbackAddress(connection: Fields): ServerAddress | null {
    const address = parseServerAddress(readString(connection.address) ?? '');
    if (getConnectionType(connection) !== 'local' || !address || !isPrivateHost(address.host)) {
        return null;
    }
    const url = formatBaseUrl('http', { ...address, port: readNumber(connection.port) });
    return { url, type: 'local', isFallback: true };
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
