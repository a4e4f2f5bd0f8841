import type { BaseItemDto, MediaSourceInfo } from '@jellyfin/sdk/lib/generated-client/models';
import { MediaServerError, resolveUnlessNotFound } from '../MediaServerError';
import { mapRows, readRecord, readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { type ItemDto, mapProgress } from './mapItem';
import { formatPath, LIST_FIELDS, requestRows } from './requestItems';

const DETAIL_FIELDS = `${LIST_FIELDS},Overview,Genres,People,MediaSources,Trickplay,ChildCount,CanDelete`;

/** Resolves with every field of an item, and with its current progress. */
export type ItemReader = (itemId: string) => Promise<ItemDto>;

function readVersionIds(item: ItemDto): string[] {
    return mapRows(item.MediaSources, row => readString(readRecord<MediaSourceInfo>(row).Id));
}

async function findItemByPath(connection: ServerConnection, id: string): Promise<ItemDto | null> {
    const path = formatPath`/Items/${id}`;
    const body = await resolveUnlessNotFound(connection.request({ path }));
    return body === null ? null : readRecord<BaseItemDto>(body);
}

/**
 * After a show or season is marked, `/Items/{id}` on Jellyfin 12 returns an episode's earlier user
 * data from a cache. A list reads the database, but it omits the further versions of a video.
 */
async function findItem(connection: ServerConnection, id: string): Promise<ItemDto | null> {
    const query = { ids: id, fields: DETAIL_FIELDS, collapseBoxSetItems: false };
    const { items } = await requestRows(connection, { path: '/Items', query }, row =>
        readRecord<BaseItemDto>(row),
    );
    return items.find(item => item.Id === id) ?? findItemByPath(connection, id);
}

/** Jellyfin 10 keeps every position on the main item, which is then the only one in progress. */
function selectVersionInProgress(versions: ItemDto[]): ItemDto | undefined {
    const startedVersions = versions.filter(version => mapProgress(version).positionMs > 0);
    // The main item takes its date from the version played last, and lists that version first.
    const isSuperseded = (version: ItemDto): boolean =>
        startedVersions.some(other => other !== version && other.Id === readVersionIds(version)[0]);
    return startedVersions
        .filter(version => !isSuperseded(version))
        .sort(
            (first, second) =>
                (mapProgress(second).updatedAt ?? 0) - (mapProgress(first).updatedAt ?? 0),
        )
        .at(0);
}

/** Jellyfin 12 makes each version of a video an item with its own position. */
async function findItemWithVersions(
    connection: ServerConnection,
    itemId: string,
    versionIds: string[],
): Promise<ItemDto | null> {
    const ids = [...new Set([itemId, ...versionIds])];
    const versions = await Promise.all(ids.map(id => findItemByPath(connection, id)));
    const [item = null] = versions;
    const startedVersion = selectVersionInProgress(versions.filter(version => version !== null));
    if (item === null || startedVersion === undefined) {
        return item;
    }
    return {
        ...item,
        UserData: startedVersion.UserData,
        RunTimeTicks: startedVersion.RunTimeTicks,
    };
}

export function createItemReader(connection: ServerConnection): ItemReader {
    /** Only items with several versions. With their ids known, a later read is one round trip. */
    const versionIdsByItemId = new Map<string, string[]>();

    return async function readItem(itemId): Promise<ItemDto> {
        const knownIds = versionIdsByItemId.get(itemId);
        const item = knownIds
            ? await findItemWithVersions(connection, itemId, knownIds)
            : await findItem(connection, itemId);
        if (item === null) {
            throw new MediaServerError('notFound', `No item has the id ${itemId}`);
        }
        const versionIds = readVersionIds(item);
        if (versionIds.length < 2) {
            versionIdsByItemId.delete(itemId);
            return item;
        }
        versionIdsByItemId.set(itemId, versionIds);
        return knownIds ? item : readItem(itemId);
    };
}
