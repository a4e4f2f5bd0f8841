import { skipToken } from '@reduxjs/toolkit/query/react';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { useAppSelector } from '../hooks';
import { selectActiveServerId } from '../servers';
import { isAccessLost, type ServerQuery } from './defineServerQuery';

export interface ServerQueryResult<Data> {
    /** The server's response, or the stored one until then. It is never another server's. */
    data: Data | undefined;
    /** The last request's failure. `data` can be present too. */
    errorKind: MediaServerErrorKind | null;
    /** True while there is neither data nor a failure to show. */
    isLoading: boolean;
    isFetching: boolean;
    /** Never rejects. */
    refetch(): Promise<unknown>;
}

/** Subscribes to a query of the active server. `skipToken` suspends it. */
export function useServerQuery<Args, Data>(
    query: ServerQuery<Args, Data>,
    args: Args | typeof skipToken,
): ServerQueryResult<Data> {
    const { isStored, useFetchedData, useStoredData } = query;
    const serverId = useAppSelector(selectActiveServerId);
    const key = serverId === null || args === skipToken ? skipToken : { serverId, args };
    const fetched = useFetchedData(key);
    const stored = useStoredData(isStored && fetched.currentData === undefined ? key : skipToken);

    const failure = fetched.error && 'kind' in fetched.error ? fetched.error.kind : null;
    const errorKind = fetched.isFetching || stored.isFetching ? null : failure;
    const availableData =
        fetched.currentData === undefined ? (stored.currentData ?? undefined) : fetched.currentData;
    const data = isAccessLost(errorKind) ? undefined : availableData;
    return {
        data,
        errorKind,
        isLoading: key !== skipToken && data === undefined && errorKind === null,
        isFetching: fetched.isFetching,
        refetch: key === skipToken ? () => Promise.resolve() : fetched.refetch,
    };
}
