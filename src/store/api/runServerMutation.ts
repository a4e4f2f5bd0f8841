import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import type { AppThunk } from '../types';
import { api, type DataTag } from './index';

/** Runs a write and then refetches the queries with `tags`. Rejects with the write's error. */
export function runServerMutation<Result>(
    serverId: string,
    tags: DataTag[],
    mutate: (client: MediaServerClient) => Promise<Result>,
): AppThunk<Promise<Result>> {
    return async (dispatch, _getState, { clients }) => {
        const result = await mutate(clients.getClient(serverId));
        dispatch(api.util.invalidateTags(tags));
        return result;
    };
}
