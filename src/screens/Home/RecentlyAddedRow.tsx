import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/SectionHeader';
import type { MediaItem } from '@/domain/items';
import type { Library } from '@/domain/library';
import { t } from '@/localisation';
import { isAccessLost } from '@/store/api/defineServerQuery';
import { recentlyAddedQuery } from '@/store/api/home';
import { useServerQuery } from '@/store/api/useServerQuery';
import type { RootNavigation } from '../navigation/types';
import { QueryErrorBanner } from '../shared/servers/QueryErrorBanner';
import { CardRow } from './CardRow';
import { RowSkeleton } from './RowSkeleton';
import { Section, sectionStyles } from './Section';

interface RecentlyAddedRowProps {
    library: Library;
    /** True while a banner at the top of the screen already reports a failure. */
    isErrorHidden: boolean;
    onOpenMenu(item: MediaItem): void;
}

export function RecentlyAddedRow({
    library,
    isErrorHidden,
    onOpenMenu,
}: RecentlyAddedRowProps): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const {
        data: items,
        errorKind,
        isLoading,
        refetch,
    } = useServerQuery(recentlyAddedQuery, library);
    const title = t('home.recentlyAdded', { library: library.title });
    const isMusic = library.type === 'music';

    function openLibrary(): void {
        const params = { libraryId: library.id };
        if (isMusic) {
            navigation.navigate('MusicTab', { screen: 'Music', params, pop: true });
        } else {
            navigation.navigate('LibraryTab', { screen: 'Library', params, pop: true });
        }
    }

    if (isLoading) {
        return <RowSkeleton type={isMusic ? 'album' : 'movie'} />;
    }
    if (items) {
        return (
            <CardRow
                title={title}
                items={items}
                onTitlePress={openLibrary}
                onOpenMenu={onOpenMenu}
            />
        );
    }
    if (errorKind === null || isErrorHidden || isAccessLost(errorKind)) {
        return null;
    }
    return (
        <Section>
            <SectionHeader title={title} onPress={openLibrary} />
            <QueryErrorBanner
                errorKind={errorKind}
                title={t('servers.loadFailed')}
                onRetry={refetch}
                style={sectionStyles.banner}
            />
        </Section>
    );
}
