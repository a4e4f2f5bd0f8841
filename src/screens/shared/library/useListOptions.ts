import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
    listOptionsChanged,
    selectListOptions,
    type ListOptions,
} from '@/store/library-preferences';
import { useActiveServer, useIsOnline } from '../servers/ActiveServerContext';

export interface ListOptionsState {
    options: ListOptions;
    saveOptions(options: ListOptions): void;
}

/** Stored items have no genres, so offline the saved genre is kept but not applied. */
export function useListOptions(libraryId: string): ListOptionsState {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const isOnline = useIsOnline();
    const savedOptions = useAppSelector(state => selectListOptions(state, serverId, libraryId));
    const options = useMemo(
        () => (isOnline ? savedOptions : { ...savedOptions, genre: null }),
        [isOnline, savedOptions],
    );

    function saveOptions(nextOptions: ListOptions): void {
        const genre = isOnline ? nextOptions.genre : savedOptions.genre;
        dispatch(listOptionsChanged({ serverId, libraryId, options: { ...nextOptions, genre } }));
    }

    return { options, saveOptions };
}
