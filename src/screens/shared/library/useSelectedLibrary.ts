import { useCallback, useLayoutEffect } from 'react';
import type { Library } from '@/domain/library';
import { librariesQuery } from '@/store/api/library';
import { useServerQuery, type ServerQueryResult } from '@/store/api/useServerQuery';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
    librarySelected,
    selectLibraryId,
    type LibraryCategory,
} from '@/store/library-preferences';
import { useActiveServer } from '../servers/ActiveServerContext';

export interface LibrarySelection {
    librariesResult: ServerQueryResult<Library[]>;
    /** The libraries of the category. */
    libraries: Library[];
    /** The saved choice, or the first library when that is gone. */
    library: Library | undefined;
    selectLibrary(libraryId: string): void;
}

function getCategory({ type }: Library): LibraryCategory {
    return type === 'music' ? 'music' : 'video';
}

/** Each navigation has a new `routeParams` object, so the same id can select its library again. */
export function useSelectedLibrary(
    category: LibraryCategory,
    routeParams: { libraryId: string } | undefined,
): LibrarySelection {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const selectedId = useAppSelector(state => selectLibraryId(state, serverId, category));
    const librariesResult = useServerQuery(librariesQuery, undefined);
    const libraries =
        librariesResult.data?.filter(library => getCategory(library) === category) ?? [];

    const selectLibrary = useCallback(
        (libraryId: string) => {
            dispatch(librarySelected({ serverId, category, libraryId }));
        },
        [dispatch, serverId, category],
    );

    useLayoutEffect(() => {
        if (routeParams) {
            selectLibrary(routeParams.libraryId);
        }
    }, [routeParams, selectLibrary]);

    const library = libraries.find(({ id }) => id === selectedId) ?? libraries[0];
    return { librariesResult, libraries, library, selectLibrary };
}
