import type { KeyValueStorage } from '@/platform/PlatformServices';
import { splitIntoBatches } from '@/utility/arrays';

/** Change the version when a cached shape changes; rows of other versions are deleted. */
const KEY_PREFIX = 'response:';
const VERSION_PREFIX = `${KEY_PREFIX}1:`;
const MAX_TOTAL_BYTES = 25_000_000;
/** Android writes a row above about 2 MB but cannot read it back. */
const MAX_ROW_BYTES = 500_000;
/** Input is handled between two reads; parsing a full cache at once would block it. */
const READ_BATCH_SIZE = 50;

export interface ResponseKey {
    serverId: string;
    queryName: string;
    /** The query's arguments as JSON. */
    argumentsJson: string;
}

/** Server responses for offline use. Reads and writes never reject: the server has the originals. */
export interface OfflineCache {
    readResponse<Data>(key: ResponseKey): Promise<Data | null>;
    /** The stored responses whose key satisfies `isIncluded`, oldest first. */
    readResponses<Data>(isIncluded: (key: ResponseKey) => boolean): Promise<Data[]>;
    writeResponse(key: ResponseKey, data: unknown): Promise<void>;
    deleteResponse(key: ResponseKey): Promise<void>;
    deleteRows(hasServerId: (serverId: string) => boolean): Promise<void>;
    /** Changes whenever a row is written or deleted, so that derived data knows when it is stale. */
    getRevision(): number;
}

/** The storage key carries the row's metadata, so the list of keys is the index of the cache. */
interface Row extends ResponseKey {
    storageKey: string;
    sequenceNumber: number;
    byteCount: number;
}

function formatRowId({ serverId, queryName, argumentsJson }: ResponseKey): string {
    return `${serverId}:${queryName}:${argumentsJson}`;
}

function parseStorageKey(storageKey: string): Row {
    const fields = storageKey.slice(VERSION_PREFIX.length).split(':', 4);
    const [sequenceNumber, byteCount, serverId = '', queryName = ''] = fields;
    return {
        storageKey,
        sequenceNumber: Number(sequenceNumber),
        byteCount: Number(byteCount),
        serverId,
        queryName,
        argumentsJson: storageKey.slice(VERSION_PREFIX.length + fields.join(':').length + 1),
    };
}

function parseJson<Data>(json: string | null | undefined): Data | null {
    try {
        return JSON.parse(json ?? 'null');
    } catch {
        return null;
    }
}

export function createOfflineCache(
    storage: KeyValueStorage,
    maxTotalBytes: number = MAX_TOTAL_BYTES,
): OfflineCache {
    /** By row id, oldest write first. */
    const rows = new Map<string, Row>();
    let totalBytes = 0;
    let lastSequenceNumber = 0;
    let revision = 0;
    let indexLoad: Promise<void> | null = null;

    /** Returns the storage keys to delete. */
    function removeFromIndex(rowId: string): string[] {
        const row = rows.get(rowId);
        if (!row) {
            return [];
        }
        rows.delete(rowId);
        totalBytes -= row.byteCount;
        revision += 1;
        return [row.storageKey];
    }

    /** Returns the storage keys to delete. */
    function evictOldestRows(): string[] {
        const evictedKeys: string[] = [];
        for (const oldestRowId of rows.keys()) {
            if (totalBytes <= maxTotalBytes) {
                break;
            }
            evictedKeys.push(...removeFromIndex(oldestRowId));
        }
        return evictedKeys;
    }

    /** Returns the storage keys of the replaced and the evicted rows. */
    function addToIndex(row: Row): string[] {
        const rowId = formatRowId(row);
        const replacedKeys = removeFromIndex(rowId);
        rows.set(rowId, row);
        totalBytes += row.byteCount;
        lastSequenceNumber = Math.max(lastSequenceNumber, row.sequenceNumber);
        revision += 1;
        return totalBytes > maxTotalBytes ? replacedKeys.concat(evictOldestRows()) : replacedKeys;
    }

    async function deleteKeys(storageKeys: string[]): Promise<void> {
        if (storageKeys.length > 0) {
            await storage.removeMany(storageKeys);
        }
    }

    async function loadIndex(): Promise<void> {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
        const replacedKeys = keys
            .filter(key => key.startsWith(VERSION_PREFIX))
            .map(parseStorageKey)
            .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
            .flatMap(addToIndex);
        await deleteKeys([...replacedKeys, ...keys.filter(key => !key.startsWith(VERSION_PREFIX))]);
    }

    /** Runs `operation` once the index is loaded, and gives `fallback` if storage fails. */
    async function runWithIndex<Result>(
        fallback: Result,
        operation: () => Promise<Result>,
    ): Promise<Result> {
        try {
            await (indexLoad ??= loadIndex().catch((error: unknown) => {
                indexLoad = null;
                throw error;
            }));
            return await operation();
        } catch {
            return fallback;
        }
    }

    async function writeRow(key: ResponseKey, data: unknown): Promise<void> {
        const json = JSON.stringify(data);
        const byteCount = new TextEncoder().encode(json).length;
        if (byteCount > MAX_ROW_BYTES) {
            return deleteKeys(removeFromIndex(formatRowId(key)));
        }
        lastSequenceNumber += 1;
        const storageKey = `${VERSION_PREFIX}${lastSequenceNumber}:${byteCount}:${formatRowId(key)}`;
        await storage.setItem(storageKey, json);
        await deleteKeys(addToIndex(parseStorageKey(storageKey)));
    }

    async function readRows<Data>(selectedRows: Row[]): Promise<Data[]> {
        const storageKeys = selectedRows.map(row => row.storageKey);
        const responses: (Data | null)[] = [];
        for (const batch of splitIntoBatches(storageKeys, READ_BATCH_SIZE)) {
            const values = await storage.getMany(batch);
            responses.push(...batch.map(storageKey => parseJson<Data>(values[storageKey])));
        }
        return responses.filter(response => response !== null);
    }

    function findRows(predicate: (row: Row) => boolean): Row[] {
        return [...rows.values()].filter(predicate);
    }

    return {
        readResponse: <Data>(key: ResponseKey) =>
            runWithIndex(null, async () => {
                const row = rows.get(formatRowId(key));
                return row ? parseJson<Data>(await storage.getItem(row.storageKey)) : null;
            }),
        readResponses: <Data>(isIncluded: (key: ResponseKey) => boolean) =>
            runWithIndex([], () => readRows<Data>(findRows(isIncluded))),
        writeResponse: (key, data) => runWithIndex(undefined, () => writeRow(key, data)),
        deleteResponse: key =>
            runWithIndex(undefined, () => deleteKeys(removeFromIndex(formatRowId(key)))),
        deleteRows: hasServerId =>
            runWithIndex(undefined, () =>
                deleteKeys(
                    findRows(row => hasServerId(row.serverId))
                        .map(formatRowId)
                        .flatMap(removeFromIndex),
                ),
            ),
        getRevision: () => revision,
    };
}
