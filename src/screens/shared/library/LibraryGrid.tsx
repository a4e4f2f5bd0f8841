import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useSheet } from '@/components/useSheet';
import type { Library } from '@/domain/library';
import { t } from '@/localisation';
import { useIsOnline } from '../servers/ActiveServerContext';
import { EmptyList } from './EmptyList';
import { ItemGrid } from './ItemGrid';
import { ListBanners } from './ListBanners';
import { ListControls } from './ListControls';
import { formatListSize } from './listLabels';
import { ListOptionsSheet } from './ListOptionsSheet';
import { getContentType, hasFilter } from './listQuery';
import { useLibraryList } from './useLibraryList';
import { useListOptions } from './useListOptions';

interface LibraryGridProps {
    library: Library;
    /** Replaces the grid when the library has no items at all. */
    renderFallback?(refetch: () => Promise<unknown>): ReactNode;
}

/** A library's movies, shows or albums, with its saved order and filters. */
export function LibraryGrid({ library, renderFallback }: LibraryGridProps): ReactNode {
    const isOnline = useIsOnline();
    const sheet = useSheet();
    const { options, saveOptions } = useListOptions(library.id);
    const contentType = getContentType(library);
    const list = useLibraryList(library.id, contentType, options);
    const { totalCount, refetch } = list.source;

    const header = (
        <>
            <ListBanners source={list.source} />
            <ListControls
                options={options}
                countLabel={formatListSize(contentType, totalCount, isOnline)}
                onOpenOptions={sheet.open}
            />
        </>
    );
    const noMatches = (
        <EmptyState
            icon={ListFilter}
            title={t('library.noMatches.title')}
            message={t('library.noMatches.message')}
            secondaryAction={{
                label: t('library.noMatches.action'),
                onPress: () => saveOptions({ ...options, genre: null, isUnwatchedOnly: false }),
            }}
        />
    );

    return (
        <>
            {renderFallback && totalCount === 0 && !hasFilter(options) ? (
                renderFallback(refetch)
            ) : (
                <ItemGrid
                    itemType={contentType === 'album' ? 'album' : 'movie'}
                    list={list}
                    header={header}
                    emptyState={hasFilter(options) ? noMatches : <EmptyList onRefresh={refetch} />}
                />
            )}
            <ListOptionsSheet
                sheet={sheet}
                library={library}
                options={options}
                saveOptions={saveOptions}
            />
        </>
    );
}
