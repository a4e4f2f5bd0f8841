import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { Badge } from '@/components/Badge';
import { Sheet } from '@/components/Sheet';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { SheetNote } from '@/components/SheetNote';
import { Text } from '@/components/Text';
import { useToast } from '@/components/ToastContext';
import { useSheet, type SheetController } from '@/components/useSheet';
import type { MediaItem, Track } from '@/domain/items';
import { t } from '@/localisation';
import { MAX_QUEUE_LENGTH } from '@/playback/music/queue';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useActiveServer, useIsOnline } from '../servers/ActiveServerContext';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { formatQueueLimit } from './trackLabels';
import { useMusicController } from './useMusicState';
import { useRunAction } from './useRunAction';

const Header = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Titles = styled.View`
    flex: 1;
    align-items: flex-start;
    gap: 2px;
`;

const Divider = styled.View`
    height: ${StyleSheet.hairlineWidth}px;
    margin: ${SPACING.xxs}px ${SCREEN_MARGIN}px ${SPACING.xs}px;
    background-color: ${({ theme }) => theme.colors.border};
`;

interface MusicMenuProps {
    sheet: SheetController;
    /** A track, an album, an artist or a playlist. */
    item: MediaItem;
    subtitle: string | null;
    badge?: string | null;
    trackCount: number;
    loadTracks(): Promise<Track[]>;
    /** Further rows. */
    children?: ReactNode;
}

/** The menu of anything that has tracks to add to the queue or to a playlist. */
export function MusicMenu({
    sheet,
    item,
    subtitle,
    badge,
    trackCount,
    loadTracks,
    children,
}: MusicMenuProps): ReactNode {
    const controller = useMusicController();
    const runAction = useRunAction();
    const showToast = useToast();
    const playlistSheet = useSheet();
    const isTooLong = trackCount > MAX_QUEUE_LENGTH;
    const isDisabled = !useIsOnline() || trackCount === 0 || isTooLong;
    const serverId = useActiveServer().id;

    async function addToQueue(position: 'next' | 'last'): Promise<void> {
        const title = item.type === 'track' ? (item.albumTitle ?? item.title) : item.title;
        const result = controller.addTracks({
            serverId,
            title,
            position,
            tracks: await loadTracks(),
        });
        if (result === 'added') {
            showToast({
                message: t(
                    position === 'next' ? 'music.toasts.playingNext' : 'music.toasts.addedToQueue',
                ),
            });
        } else if (result === 'queueFull') {
            showToast({ message: formatQueueLimit(), tone: 'danger' });
        }
    }

    const header = (
        <Header>
            <Artwork
                path={item.posterPath}
                type={item.type}
                width={52}
                radius={item.type === 'artist' ? RADIUS.full : RADIUS.sm}
            />
            <Titles>
                <Text role="heading" variant="headline" numberOfLines={2}>
                    {item.title}
                </Text>
                {subtitle ? (
                    <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                        {subtitle}
                    </Text>
                ) : null}
                {badge ? <Badge label={badge} /> : null}
            </Titles>
        </Header>
    );

    return (
        <>
            <Sheet {...sheet.props} title={item.title} header={header}>
                <Divider />
                <SheetMenuRow
                    icon={ListStart}
                    label={t('music.menu.playNext')}
                    isDisabled={isDisabled}
                    onPress={() => sheet.close(() => runAction(() => addToQueue('next')))}
                />
                <SheetMenuRow
                    icon={ListEnd}
                    label={t('music.menu.addToQueue')}
                    isDisabled={isDisabled}
                    onPress={() => sheet.close(() => runAction(() => addToQueue('last')))}
                />
                <SheetMenuRow
                    icon={ListPlus}
                    label={t('music.menu.addToPlaylist')}
                    isDisabled={isDisabled}
                    onPress={() => sheet.close(playlistSheet.open)}
                />
                {children}
                {isTooLong && <SheetNote>{formatQueueLimit()}</SheetNote>}
            </Sheet>
            <AddToPlaylistSheet
                sheet={playlistSheet}
                subtitle={item.title}
                loadTracks={loadTracks}
            />
        </>
    );
}
