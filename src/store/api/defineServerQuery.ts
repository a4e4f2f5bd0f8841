import type { skipToken } from '@reduxjs/toolkit/query/react';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { ResponseKey } from '../offline-cache/createOfflineCache';
import { selectServer } from '../servers';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { api, type DataTag, type QueryError } from './index';

interface ServerQueryOptions<Args, Data> {
    /** Unique, without a colon. It is part of the offline cache's keys. */
    name: string;
    /** Whether responses go to the offline cache and are shown from it until the server responds. */
    isStored: boolean;
    tags?: DataTag[];
    fetchData(client: MediaServerClient, args: Args): Promise<Data>;
}

interface ThunkApi {
    dispatch: AppDispatch;
}

interface QueryKey<Args> {
    serverId: string;
    args: Args;
}

interface QueryState<Data> {
    currentData?: Data;
    error?: QueryError | { message?: string };
    isFetching: boolean;
    refetch(): Promise<unknown>;
}

type QueryHook<Args, Data> = (key: QueryKey<Args> | typeof skipToken) => QueryState<Data>;

export interface ServerQuery<Args, Data> {
    name: string;
    isStored: boolean;
    useFetchedData: QueryHook<Args, Data>;
    useStoredData: QueryHook<Args, Data | null>;
    /** The server's response, if a screen has loaded it recently. */
    selectFetchedData(state: RootState, serverId: string, args: Args): Data | undefined;
}

/** After these errors a stored response describes something that the user can no longer open. */
export function isAccessLost(kind: MediaServerErrorKind | null): boolean {
    return kind === 'notFound' || kind === 'forbidden';
}

function createResponseKey<Args>(
    queryName: string,
    { serverId, args }: QueryKey<Args>,
): ResponseKey {
    return { serverId, queryName, argumentsJson: JSON.stringify(args ?? null) };
}

function fetchResponse<Args, Data>(
    { name, isStored, fetchData }: ServerQueryOptions<Args, Data>,
    key: QueryKey<Args>,
): AppThunk<Promise<{ data: Data } | { error: QueryError }>> {
    return async (_dispatch, getState, { clients, offlineCache }) => {
        try {
            const data = await fetchData(clients.getClient(key.serverId), key.args);
            // The server can have been removed during the request.
            if (isStored && selectServer(getState(), key.serverId)) {
                void offlineCache.writeResponse(createResponseKey(name, key), data);
            }
            return { data };
        } catch (error) {
            const kind = getErrorKind(error);
            if (isAccessLost(kind)) {
                void offlineCache.deleteResponse(createResponseKey(name, key));
            }
            return { error: { kind } };
        }
    };
}

function readStoredResponse<Data>(key: ResponseKey): AppThunk<Promise<{ data: Data | null }>> {
    return async (_dispatch, _getState, { offlineCache }) => ({
        data: await offlineCache.readResponse<Data>(key),
    });
}

/** Declares a read from a server. Components use it through `useServerQuery`. */
export function defineServerQuery<Args, Data>(
    options: ServerQueryOptions<Args, Data>,
): ServerQuery<Args, Data> {
    const { name, isStored, tags = [] } = options;
    const storedName = `${name}Stored`;
    const fetched = api.injectEndpoints({
        overrideExisting: true,
        endpoints: build => ({
            [name]: build.query<Data, QueryKey<Args>>({
                queryFn: (key, { dispatch }: ThunkApi) => dispatch(fetchResponse(options, key)),
                providesTags: (_data, _error, { serverId }) => [
                    ...tags,
                    { type: 'Server', id: serverId },
                ],
            }),
        }),
    }).endpoints[name];
    const stored = api.injectEndpoints({
        overrideExisting: true,
        endpoints: build => ({
            [storedName]: build.query<Data | null, QueryKey<Args>>({
                queryFn: (key, { dispatch }: ThunkApi) =>
                    dispatch(readStoredResponse<Data>(createResponseKey(name, key))),
                keepUnusedDataFor: 0,
            }),
        }),
    }).endpoints[storedName];
    if (!fetched || !stored) {
        throw new Error(`RTK Query did not register the endpoint ${name}`);
    }
    return {
        name,
        isStored,
        useFetchedData: fetched.useQuery,
        useStoredData: stored.useQuery,
        selectFetchedData: (state, serverId, args) =>
            fetched.select({ serverId, args })(state).data,
    };
}
