import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { useBackdropLayout } from '@/components/useBackdropLayout';
import { useSheet } from '@/components/useSheet';
import type { Episode, ItemDetail, Show } from '@/domain/items';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { useOpenItem } from '../navigation/useOpenItem';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { useItemMenu } from '../shared/video-items/useItemMenu';
import { usePlayVideo } from '../shared/video-items/usePlayVideo';
import { VideoItemMenu } from '../shared/video-items/VideoItemMenu';
import { CastRow } from './CastRow';
import { DetailBanner } from './DetailBanner';
import { DetailBar } from './DetailBar';
import { EpisodeRow } from './EpisodeRow';
import { EpisodesPlaceholder } from './EpisodesPlaceholder';
import { MarkShowDialog } from './MarkShowDialog';
import { PinnedSeasonChips, SeasonChips } from './SeasonChips';
import { ShowMenu } from './ShowMenu';
import { SHOW_BACKDROP_HEIGHT, ShowSummary } from './ShowSummary';
import { useShowEpisodes } from './useShowEpisodes';

interface ShowDetailProps {
    show: Show;
    detail: ItemDetail;
    initialSeasonId: string | null;
    errorKind: MediaServerErrorKind | null;
}

export function ShowDetail({
    show,
    detail,
    initialSeasonId,
    errorKind,
}: ShowDetailProps): ReactNode {
    const isOnline = useIsOnline();
    const { revealOffset } = useBackdropLayout(SHOW_BACKDROP_HEIGHT);
    const showEpisodes = useShowEpisodes(show.id, initialSeasonId);
    const { season, episodes, episodeToPlay } = showEpisodes;
    const [summaryHeight, setSummaryHeight] = useState(Infinity);
    const listRef = useRef<FlashListRef<Episode>>(null);
    const showMenu = useSheet();
    const markDialog = useSheet();
    const episodeMenu = useItemMenu();
    const openItem = useOpenItem();
    const playVideo = usePlayVideo();
    const playEpisode = useCallback(
        (episode: Episode) => playVideo({ itemId: episode.id }),
        [playVideo],
    );

    const bar = (
        <DetailBar
            title={show.title}
            revealOffset={revealOffset}
            backdropType="artwork"
            isWatched={show.isWatched}
            onToggleWatched={markDialog.open}
            onOpenMenu={isOnline && season ? showMenu.open : undefined}
        >
            <PinnedSeasonChips
                {...showEpisodes}
                contentOffset={summaryHeight}
                onScrollRequest={offset =>
                    listRef.current?.scrollToOffset({ offset, animated: false })
                }
            />
        </DetailBar>
    );

    const listHeader = (
        <>
            <View onLayout={event => setSummaryHeight(event.nativeEvent.layout.height)}>
                <ShowSummary
                    detail={detail}
                    episodeToPlay={episodeToPlay}
                    banner={<DetailBanner errorKind={errorKind ?? showEpisodes.errorKind} />}
                />
            </View>
            <SeasonChips {...showEpisodes} />
        </>
    );

    return (
        <Screen header={bar}>
            <ScreenList
                ref={listRef}
                isUnderHeader
                data={episodes}
                keyExtractor={episode => episode.id}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                    <EpisodeRow
                        episode={item}
                        isActive={item.id === episodeToPlay?.id}
                        isOffline={!isOnline}
                        onPress={openItem}
                        onLongPress={episodeMenu.open}
                        onPlay={playEpisode}
                    />
                )}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={<EpisodesPlaceholder {...showEpisodes} />}
                ListFooterComponent={<CastRow detail={detail} />}
            />
            <ShowMenu {...showEpisodes} title={show.title} sheet={showMenu} />
            <MarkShowDialog show={show} dialog={markDialog} />
            <VideoItemMenu menu={episodeMenu} hasShowLink={false} />
        </Screen>
    );
}
