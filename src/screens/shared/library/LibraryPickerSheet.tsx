import { skipToken } from '@reduxjs/toolkit/query/react';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import type { SheetController } from '@/components/useSheet';
import { createDefaultListQuery, type Library, type LibraryType } from '@/domain/library';
import { t } from '@/localisation';
import { itemCountQuery } from '@/store/api/library';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useActiveServer, useIsOnline } from '../servers/ActiveServerContext';
import { formatItemCount } from './listLabels';
import { getContentType } from './listQuery';
import type { LibrarySelection } from './useSelectedLibrary';

const LIBRARY_ICONS: Record<LibraryType, LucideIcon> = {
    movie: Film,
    show: Tv,
    mixed: Clapperboard,
    music: Music,
};

interface LibraryRowProps {
    library: Library;
    isSelected: boolean;
    onPress(): void;
}

function LibraryRow({ library, ...rowProps }: LibraryRowProps): ReactNode {
    const contentType = getContentType(library);
    const countQuery = createDefaultListQuery(library.id, contentType);
    const itemCount = useServerQuery(itemCountQuery, useIsOnline() ? countQuery : skipToken).data;

    return (
        <SheetOptionRow
            icon={LIBRARY_ICONS[library.type]}
            title={library.title}
            subtitle={
                itemCount === undefined
                    ? t(`library.picker.types.${library.type}`)
                    : formatItemCount(contentType, itemCount)
            }
            {...rowProps}
        />
    );
}

interface LibraryPickerSheetProps {
    sheet: SheetController;
    selection: LibrarySelection;
}

export function LibraryPickerSheet({ sheet, selection }: LibraryPickerSheetProps): ReactNode {
    const server = useActiveServer();

    function selectLibrary(libraryId: string): void {
        selection.selectLibrary(libraryId);
        sheet.close();
    }

    return (
        <Sheet {...sheet.props} title={t('library.picker.title')} subtitle={server.name}>
            {selection.libraries.map(library => (
                <LibraryRow
                    key={library.id}
                    library={library}
                    isSelected={library.id === selection.library?.id}
                    onPress={() => selectLibrary(library.id)}
                />
            ))}
        </Sheet>
    );
}
