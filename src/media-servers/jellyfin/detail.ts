import type { BaseItemDto, MediaSourceInfo } from '@jellyfin/sdk/lib/generated-client/models';
import type { ItemDetail } from '@/domain/items';
import { readArray, readRecord, readString, type Unverified } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { mapDetail } from './mapDetail';
import { mapProgress } from './mapItem';
import { formatPath } from './requestItems';

async function requestItem(
    connection: ServerConnection,
    itemId: string,
): Promise<Unverified<BaseItemDto>> {
    return readRecord<BaseItemDto>(
        await connection.request({ path: formatPath`/Items/${itemId}` }),
    );
}

/**
 * Jellyfin 12 stores a position on the version that was played, and lists that version first.
 * Only then is a second request needed. Jellyfin 10 stores every position on the item.
 */
export async function requestItemWithProgress(
    connection: ServerConnection,
    itemId: string,
): Promise<Unverified<BaseItemDto>> {
    const item = await requestItem(connection, itemId);
    const sources = readArray(item.MediaSources);
    const firstSourceId = readString(readRecord<MediaSourceInfo>(sources[0]).Id);
    if (sources.length < 2 || firstSourceId === null || firstSourceId === item.Id) {
        return item;
    }
    const version = await requestItem(connection, firstSourceId);
    if (mapProgress(version).positionMs === 0) {
        return item;
    }
    return { ...item, UserData: version.UserData, RunTimeTicks: version.RunTimeTicks };
}

export async function getDetail(connection: ServerConnection, itemId: string): Promise<ItemDetail> {
    return mapDetail(await requestItemWithProgress(connection, itemId));
}
