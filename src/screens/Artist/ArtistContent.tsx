import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Carousel } from '@/components/Carousel';
import { DetailHeader } from '@/components/DetailHeader';
import { EmptyState } from '@/components/EmptyState';
import { ExpandableText } from '@/components/ExpandableText';
import { IconButton } from '@/components/IconButton';
import { MediaCard } from '@/components/MediaCard';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useBackdropLayout } from '@/components/useBackdropLayout';
import { useSheet } from '@/components/useSheet';
import type { Album, ItemDetail, Track } from '@/domain/items';
import type { Page } from '@/domain/library';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { formatCount } from '@/localisation/formatNumber';
import { fetchAllItems } from '@/media-servers/fetchAllItems';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useOpenItem } from '../navigation/useOpenItem';
import { MusicMenu } from '../shared/music/MusicMenu';
import { PlayButtons } from '../shared/music/PlayButtons';
import { TrackMenu } from '../shared/music/TrackMenu';
import { TrackRow } from '../shared/music/TrackRow';
import { usePlayMusic, type FetchTrackPage } from '../shared/music/usePlayMusic';
import { useActiveClient, useIsOffline } from '../shared/servers/ActiveServerContext';

export const BACKDROP_HEIGHT = 308;

const Section = styled.View`
    margin-top: ${SPACING.xs}px;
`;

const Biography = styled.View`
    padding: 0 ${SCREEN_MARGIN}px;
`;

interface TopTracksProps {
    artistName: string;
    tracks: Track[];
    onOpenMenu(track: Track): void;
}

function TopTracks({ artistName, tracks, onOpenMenu }: TopTracksProps): ReactNode {
    const { playTracks } = usePlayMusic();

    return (
        <Section>
            <SectionHeader title={t('music.topTracks')} />
            {tracks.map((track, startIndex) => (
                <TrackRow
                    key={track.id}
                    track={track}
                    subtitle={track.albumTitle}
                    onPress={() => playTracks({ title: artistName, tracks, startIndex })}
                    onOpenMenu={onOpenMenu}
                />
            ))}
        </Section>
    );
}

function AlbumCarousel({ albums }: { albums: Album[] }): ReactNode {
    const isOffline = useIsOffline();
    const openItem = useOpenItem();

    return (
        <Section>
            <SectionHeader title={t('music.albums')} />
            <Carousel
                items={albums}
                getKey={album => album.id}
                renderItem={album => (
                    <MediaCard
                        item={album}
                        caption={joinParts([album.year])}
                        isOffline={isOffline}
                        onPress={() => openItem({ type: 'album', id: album.id })}
                    />
                )}
            />
        </Section>
    );
}

interface ArtistContentProps {
    detail: ItemDetail;
    albums: Album[];
    topTracks: Page<Track>;
    banners: ReactNode;
}

export function ArtistContent({
    detail,
    albums,
    topTracks,
    banners,
}: ArtistContentProps): ReactNode {
    const { item: artist, genres, overview } = detail;
    const { id, title } = artist;
    const { totalCount } = topTracks;
    const navigation = useNavigation();
    const client = useActiveClient();
    const { playList } = usePlayMusic();
    const artistMenu = useSheet();
    const { revealOffset } = useBackdropLayout(BACKDROP_HEIGHT);
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);
    const fetchPage: FetchTrackPage = ({ music }, range) => music.getArtistTracks(id, range);
    const summary = joinParts([
        genres[0],
        albums.length > 0 ? formatCount('album', albums.length) : formatCount('track', totalCount),
    ]);

    const header = (
        <NavigationBar
            title={title}
            buttonVariant="artwork"
            revealOffset={revealOffset}
            onBack={navigation.goBack}
            actions={
                <IconButton
                    icon={Ellipsis}
                    label={t('common.more')}
                    variant="artwork"
                    onPress={artistMenu.open}
                />
            }
        />
    );

    return (
        <Screen header={header}>
            <ScreenScrollView isUnderHeader>
                <DetailHeader
                    title={title}
                    backdropPath={artist.backdropPath ?? artist.posterPath}
                    height={BACKDROP_HEIGHT}
                >
                    <Text variant="footnote" color="textSecondary">
                        {summary}
                    </Text>
                </DetailHeader>
                <PlayButtons
                    isEmpty={totalCount === 0}
                    onPlay={({ isShuffled }) =>
                        playList({ title, fetchPage, totalCount, isShuffled })
                    }
                />
                {banners}
                {totalCount === 0 && albums.length === 0 && (
                    <EmptyState
                        icon={MicVocal}
                        title={t('music.empty.artistTitle')}
                        message={t('music.empty.rescanMessage')}
                    />
                )}
                {topTracks.items.length > 0 && (
                    <TopTracks
                        artistName={title}
                        tracks={topTracks.items}
                        onOpenMenu={setMenuTrack}
                    />
                )}
                {albums.length > 0 && <AlbumCarousel albums={albums} />}
                {overview ? (
                    <Section>
                        <SectionHeader title={t('music.about')} />
                        <Biography>
                            <ExpandableText text={overview} />
                        </Biography>
                    </Section>
                ) : null}
            </ScreenScrollView>
            <TrackMenu track={menuTrack} screenItemId={id} onClose={() => setMenuTrack(null)} />
            <MusicMenu
                sheet={artistMenu}
                item={artist}
                subtitle={formatCount('track', totalCount)}
                trackCount={totalCount}
                loadTracks={() => fetchAllItems(range => fetchPage(client, range))}
            />
        </Screen>
    );
}
