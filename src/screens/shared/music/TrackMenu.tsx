import Disc3 from 'lucide-react-native/icons/disc-3';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState, type ReactNode } from 'react';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { useSheet, type SheetController } from '@/components/useSheet';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { useOpenItem } from '../../navigation/useOpenItem';
import { useIsOnline } from '../servers/ActiveServerContext';
import { MusicMenu } from './MusicMenu';
import { formatTrackBadge } from './trackLabels';
import { useToggleFavorite } from './useToggleFavorite';

interface TrackMenuProps {
    /** Setting a track opens the menu. */
    track: Track | null;
    /** The album or artist on screen, which the menu does not link to. */
    screenItemId?: string;
    renderExtraRows?(sheet: SheetController): ReactNode;
    /** Called after the menu has left the screen and the chosen action has started. */
    onClose(): void;
}

/** A screen has one, which all its rows share. */
export function TrackMenu({
    track: requestedTrack,
    screenItemId,
    renderExtraRows,
    onClose,
}: TrackMenuProps): ReactNode {
    const openItem = useOpenItem();
    const toggleFavorite = useToggleFavorite();
    const isOnline = useIsOnline();
    const sheet = useSheet();
    const openSheet = sheet.open;
    // It outlives the menu, because "Add to playlist" continues in other sheets.
    const [track, setTrack] = useState(requestedTrack);

    if (requestedTrack && requestedTrack !== track) {
        setTrack(requestedTrack);
    }

    useEffect(() => {
        if (requestedTrack) {
            openSheet();
        }
    }, [requestedTrack, openSheet]);

    if (!track) {
        return null;
    }

    function handleClosed(): void {
        sheet.props.onClosed?.();
        onClose();
    }

    const { albumId, artistId, isFavorite } = track;

    return (
        <MusicMenu
            sheet={{ ...sheet, props: { ...sheet.props, onClosed: handleClosed } }}
            item={track}
            subtitle={joinParts([track.artistName, track.albumTitle])}
            badge={formatTrackBadge(track)}
            trackCount={1}
            loadTracks={async () => [track]}
        >
            <SheetMenuRow
                icon={isFavorite ? HeartOff : Heart}
                label={t(isFavorite ? 'music.menu.removeFavorite' : 'music.menu.addFavorite')}
                isDisabled={!isOnline}
                onPress={() =>
                    sheet.close(() => toggleFavorite(track, { showsConfirmation: true }))
                }
            />
            {albumId !== null && albumId !== screenItemId && (
                <SheetMenuRow
                    icon={Disc3}
                    label={t('music.menu.goToAlbum')}
                    onPress={() => sheet.close(() => openItem({ type: 'album', id: albumId }))}
                />
            )}
            {artistId !== null && artistId !== screenItemId && (
                <SheetMenuRow
                    icon={User}
                    label={t('music.menu.goToArtist')}
                    onPress={() => sheet.close(() => openItem({ type: 'artist', id: artistId }))}
                />
            )}
            {renderExtraRows?.(sheet)}
        </MusicMenu>
    );
}
