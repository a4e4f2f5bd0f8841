import Music from 'lucide-react-native/icons/music';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Library } from '@/domain/library';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
    musicSectionSelected,
    selectMusicSection,
    type MusicSection,
} from '@/store/library-preferences';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { LibraryGrid } from '../shared/library/LibraryGrid';
import { LibraryScreenLayout } from '../shared/library/LibraryScreenLayout';
import { useSelectedLibrary } from '../shared/library/useSelectedLibrary';
import { usePlayMusic } from '../shared/music/usePlayMusic';
import { useActiveServer, useIsOnline } from '../shared/servers/ActiveServerContext';
import { ArtistList } from './ArtistList';
import { LooseTrackList } from './LooseTrackList';
import { PlaylistList } from './PlaylistList';

const SECTIONS: MusicSection[] = ['artists', 'albums', 'playlists'];

const styles = StyleSheet.create({
    sections: { marginHorizontal: SCREEN_MARGIN, maxWidth: MAX_CONTENT_WIDTH },
});

function ShuffleAllButton({ library }: { library: Library }): ReactNode {
    const isOnline = useIsOnline();
    const { shuffleLibrary, isStarting } = usePlayMusic();

    return (
        <IconButton
            icon={Shuffle}
            label={t('musicLibrary.shuffleAll')}
            isDisabled={!isOnline || isStarting}
            onPress={() => shuffleLibrary(library)}
        />
    );
}

function renderSection(section: MusicSection, library: Library): ReactNode {
    switch (section) {
        case 'artists':
            return <ArtistList library={library} />;
        case 'albums':
            return (
                <LibraryGrid
                    library={library}
                    renderFallback={refetch => (
                        <LooseTrackList library={library} refetchAlbums={refetch} />
                    )}
                />
            );
        case 'playlists':
            return <PlaylistList library={library} />;
    }
}

export function MusicScreen({ route }: ScreenProps<'Music'>): ReactNode {
    const dispatch = useAppDispatch();
    const { id: serverId, name: serverName } = useActiveServer();
    const section = useAppSelector(state => selectMusicSection(state, serverId));
    const selection = useSelectedLibrary('music', route.params);
    const { library, libraries, librariesResult } = selection;

    const sectionControl = (
        <SegmentedControl
            label={t('musicLibrary.sectionsLabel')}
            options={SECTIONS.map(value => ({ value, label: t(`musicLibrary.sections.${value}`) }))}
            value={section}
            onChange={value => dispatch(musicSectionSelected({ serverId, section: value }))}
            style={styles.sections}
        />
    );

    return (
        <LibraryScreenLayout
            selection={selection}
            title={library && libraries.length > 1 ? library.title : t('tabs.music')}
            actions={library && <ShuffleAllButton library={library} />}
            controls={(library !== undefined || librariesResult.isLoading) && sectionControl}
            itemType="album"
            noLibraries={{
                icon: Music,
                title: t('musicLibrary.noLibraries.title'),
                message: t('musicLibrary.noLibraries.message', { serverName }),
            }}
            renderLibrary={selectedLibrary => renderSection(section, selectedLibrary)}
        />
    );
}
