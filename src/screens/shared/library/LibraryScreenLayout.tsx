import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useSheet } from '@/components/useSheet';
import type { Library } from '@/domain/library';
import { t } from '@/localisation';
import { createArrayList } from '../paging/ItemList';
import { QueryErrorState } from '../servers/QueryErrorState';
import type { GridItemType } from './gridLayout';
import { ItemGrid } from './ItemGrid';
import { LibraryPickerSheet } from './LibraryPickerSheet';
import { ListControlsSkeleton } from './ListControls';
import type { LibrarySelection } from './useSelectedLibrary';

const LOADING_LIST = createArrayList('loading', undefined, 'ascending');

interface LibraryScreenLayoutProps {
    selection: LibrarySelection;
    title: string;
    actions?: ReactNode;
    /** Stays under the title. */
    controls?: ReactNode;
    /** The shape of the placeholders while the libraries load. */
    itemType: GridItemType;
    noLibraries: { icon: LucideIcon; title: string; message: string };
    renderLibrary(library: Library): ReactNode;
}

/** The frame of the Library and Music tabs: the title as a picker, and the states without a library. */
export function LibraryScreenLayout({
    selection,
    title,
    actions,
    controls,
    itemType,
    noLibraries,
    renderLibrary,
}: LibraryScreenLayoutProps): ReactNode {
    const picker = useSheet();
    const { library, libraries, librariesResult } = selection;
    const { isLoading, errorKind, refetch } = librariesResult;

    function renderContent(): ReactNode {
        if (library) {
            return renderLibrary(library);
        }
        if (isLoading) {
            return (
                <ItemGrid
                    itemType={itemType}
                    list={LOADING_LIST}
                    header={<ListControlsSkeleton />}
                    emptyState={null}
                />
            );
        }
        return (
            <ScreenScrollView>
                {errorKind === null ? (
                    <EmptyState
                        {...noLibraries}
                        secondaryAction={{ label: t('library.refresh'), onPress: refetch }}
                    />
                ) : (
                    <QueryErrorState errorKind={errorKind} onRetry={refetch} />
                )}
            </ScreenScrollView>
        );
    }

    return (
        <Screen
            header={
                <LargeTitleBar
                    title={title}
                    actions={actions}
                    onTitlePress={libraries.length > 1 ? picker.open : undefined}
                >
                    {controls}
                </LargeTitleBar>
            }
        >
            {renderContent()}
            <LibraryPickerSheet sheet={picker} selection={selection} />
        </Screen>
    );
}
