import type { AppThunk } from '../types';
import { api } from './index';

/** Refetches every subscribed query of a server, and resolves when they have settled. */
export function refetchServerQueries(serverId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        dispatch(api.util.invalidateTags([{ type: 'Server', id: serverId }]));
        await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    };
}
