import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ListMinus from 'lucide-react-native/icons/list-minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState, type ReactNode } from 'react';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useSheet, type SheetController } from '@/components/useSheet';
import { createPlaylistName } from '@/dj/prompt';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { formatClockTime } from '@/localisation/formatDuration';
import { tracksQuery } from '@/store/api/library';
import { useServerQuery } from '@/store/api/useServerQuery';
import type { DjResult } from '@/store/dj';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { TrackMenu } from '../shared/music/TrackMenu';
import { TrackRow } from '../shared/music/TrackRow';
import { usePlayMusic } from '../shared/music/usePlayMusic';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { PreviewHeader } from './PreviewHeader';
import { SavePlaylistSheet } from './SavePlaylistSheet';

const TITLE_REVEAL_OFFSET = 8;

interface PreviewStepProps {
    result: DjResult;
    onBack(): void;
    onRebuild(): void;
    onRemoveTrack(trackId: string): void;
}

export function PreviewStep({
    result,
    onBack,
    onRebuild,
    onRemoveTrack,
}: PreviewStepProps): ReactNode {
    const title = createPlaylistName(result.request.prompt);
    // The server's copies have the current favorites, and omit tracks deleted since the build.
    const currentTracks = useServerQuery(
        tracksQuery,
        result.tracks.map(({ id }) => id),
    );
    const tracks = currentTracks.data ?? result.tracks;
    const isOnline = useIsOnline();
    const { playTracks } = usePlayMusic();
    const saveSheet = useSheet();
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);
    const listRef = useRef<FlashListRef<Track>>(null);
    useScrollToTop(listRef);
    useAnnouncement(title);
    useHardwareBack(onBack);

    function renderRemoveRow(sheet: SheetController): ReactNode {
        return (
            <SheetMenuRow
                icon={ListMinus}
                label={t('music.menu.removeFromPlaylist')}
                isDestructive
                onPress={() => sheet.close(() => menuTrack && onRemoveTrack(menuTrack.id))}
            />
        );
    }

    const header = (
        <NavigationBar
            title={title}
            revealOffset={TITLE_REVEAL_OFFSET}
            buttonVariant="glow"
            onBack={onBack}
            actions={
                <IconButton
                    icon={RefreshCw}
                    label={t('dj.preview.rebuild')}
                    variant="glow"
                    isDisabled={!isOnline}
                    onPress={onRebuild}
                />
            }
        />
    );

    return (
        <Screen
            header={header}
            background={<BlurredArtwork path={tracks[0]?.posterPath ?? null} height={260} />}
        >
            <ScreenList
                isBounded
                ref={listRef}
                data={tracks}
                keyExtractor={track => track.id}
                ListHeaderComponent={
                    <PreviewHeader
                        name={title}
                        tracks={tracks}
                        onPlay={() => playTracks({ title, tracks })}
                        onSave={saveSheet.open}
                    />
                }
                renderItem={({ item: track, index: startIndex }) => (
                    <TrackRow
                        track={track}
                        detail={formatClockTime(track.durationMs)}
                        onPress={() => playTracks({ title, tracks, startIndex })}
                        onOpenMenu={setMenuTrack}
                    />
                )}
            />
            <TrackMenu
                track={menuTrack}
                renderExtraRows={renderRemoveRow}
                onClose={() => setMenuTrack(null)}
            />
            <SavePlaylistSheet sheet={saveSheet} initialName={title} tracks={tracks} />
        </Screen>
    );
}
