import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { t } from '@/localisation';
import type { ScreenProps } from '../navigation/types';
import { LibraryGrid } from '../shared/library/LibraryGrid';
import { LibraryScreenLayout } from '../shared/library/LibraryScreenLayout';
import { useSelectedLibrary } from '../shared/library/useSelectedLibrary';
import { useActiveServer } from '../shared/servers/ActiveServerContext';

export function LibraryScreen({ route }: ScreenProps<'Library'>): ReactNode {
    const serverName = useActiveServer().name;
    const selection = useSelectedLibrary('video', route.params);

    return (
        <LibraryScreenLayout
            selection={selection}
            title={selection.library?.title ?? t('tabs.library')}
            itemType="movie"
            noLibraries={{
                icon: Clapperboard,
                title: t('library.noLibraries.title'),
                message: t('library.noLibraries.message', { serverName }),
            }}
            renderLibrary={library => <LibraryGrid library={library} />}
        />
    );
}
