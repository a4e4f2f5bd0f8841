import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useToast } from '@/components/ToastContext';
import type { Track } from '@/domain/items';
import type { Library, Page, PageRange } from '@/domain/library';
import { t } from '@/localisation';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import type { QueueStartOptions } from '@/playback/music/MusicController';
import { fetchLibraryTracks } from '@/store/api/music';
import type { RootNavigation } from '../../navigation/types';
import { useActiveClient } from '../servers/ActiveServerContext';
import { useMusicController } from './useMusicState';
import { useRunAction } from './useRunAction';

export type FetchTrackPage = (client: MediaServerClient, range: PageRange) => Promise<Page<Track>>;

interface PlayListOptions extends QueueStartOptions {
    fetchPage: FetchTrackPage;
    totalCount?: number;
}

/** Without a `startIndex`, which a tapped row gives, each function also opens Now Playing. */
interface PlayMusic {
    playTracks(options: QueueStartOptions & { tracks: Track[] }): void;
    /** Never rejects: a failure shows a toast. */
    playList(options: PlayListOptions): Promise<void>;
    shuffleLibrary(library: Library): Promise<void>;
    /** True while a list's first page loads. */
    isStarting: boolean;
}

export function usePlayMusic(): PlayMusic {
    const controller = useMusicController();
    const client = useActiveClient();
    const navigation = useNavigation<RootNavigation>();
    const runAction = useRunAction();
    const showToast = useToast();
    const [pendingCount, setPendingCount] = useState(0);

    const actions = useMemo(() => {
        function openNowPlaying({ startIndex }: QueueStartOptions): void {
            if (startIndex === undefined && navigation.isFocused()) {
                navigation.navigate('NowPlaying');
            }
        }

        function playTracks(options: QueueStartOptions & { tracks: Track[] }): void {
            if (options.tracks.length > 0) {
                controller.playTracks(options);
                openNowPlaying(options);
            }
        }

        async function startList(options: PlayListOptions): Promise<void> {
            const result = await controller.playList({
                ...options,
                fetchPage: range => options.fetchPage(client, range),
            });
            if (result === 'started') {
                openNowPlaying(options);
            } else if (result === 'empty') {
                showToast({ message: t('music.toasts.nothingToPlay'), tone: 'danger' });
            }
        }

        async function playList(options: PlayListOptions): Promise<void> {
            setPendingCount(count => count + 1);
            await runAction(() => startList(options));
            setPendingCount(count => count - 1);
        }

        function shuffleLibrary({ id, title }: Library): Promise<void> {
            return playList({
                title,
                isShuffled: true,
                fetchPage: (listClient, range) => fetchLibraryTracks(listClient, id, range),
            });
        }

        return { playTracks, playList, shuffleLibrary };
    }, [client, controller, navigation, runAction, showToast]);

    return { ...actions, isStarting: pendingCount > 0 };
}
