import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';

/**
 * `Progress` covers positions and watched marks. Every query also has the tag `Server` with its
 * server's id, which is invalidated when that server becomes active or comes back online.
 */
export type DataTag = 'Progress' | 'Playlists' | 'Favorites';

export interface QueryError {
    kind: MediaServerErrorKind;
}

const rejectBaseQuery: BaseQueryFn<void, unknown, QueryError> = () => {
    throw new Error('An endpoint must be declared with defineServerQuery');
};

export const api = createApi({
    baseQuery: rejectBaseQuery,
    tagTypes: ['Server', 'Progress', 'Playlists', 'Favorites'],
    keepUnusedDataFor: 30,
    refetchOnMountOrArgChange: 60,
    endpoints: () => ({}),
});
