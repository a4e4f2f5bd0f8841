import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import type { MediaItem, Track } from '@/domain/items';
import { t } from '@/localisation';
import { formatItemCaption } from '@/localisation/formatItem';
import { tracksQuery } from '@/store/api/library';
import { useServerQuery } from '@/store/api/useServerQuery';
import { TrackMenu } from '../shared/music/TrackMenu';
import { TrackRow } from '../shared/music/TrackRow';
import { usePlayMusic } from '../shared/music/usePlayMusic';

interface TrackResultsProps {
    items: MediaItem[];
    rowCount: number;
    onOpenResult(): void;
}

/** A row plays its track, followed by the other results. */
export function TrackResults({ items, rowCount, onOpenResult }: TrackResultsProps): ReactNode {
    const { playTracks } = usePlayMusic();
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);
    const [hasOpenedMenu, setHasOpenedMenu] = useState(false);
    const foundTracks = items.filter(item => item.type === 'track');
    // The menu can change a favorite, and a search is not refetched after that as a query is.
    const trackIds = hasOpenedMenu ? foundTracks.map(track => track.id) : skipToken;
    const tracks = useServerQuery(tracksQuery, trackIds).data ?? foundTracks;

    function playTrack(startIndex: number): void {
        onOpenResult();
        playTracks({ title: t('search.queueTitle'), tracks, startIndex });
    }

    function openMenu(track: Track): void {
        onOpenResult();
        setHasOpenedMenu(true);
        setMenuTrack(track);
    }

    return (
        <>
            {tracks.slice(0, rowCount).map((track, index) => (
                <TrackRow
                    key={track.id}
                    track={track}
                    subtitle={formatItemCaption(track)}
                    onPress={() => playTrack(index)}
                    onOpenMenu={() => openMenu(track)}
                />
            ))}
            <TrackMenu track={menuTrack} onClose={() => setMenuTrack(null)} />
        </>
    );
}
