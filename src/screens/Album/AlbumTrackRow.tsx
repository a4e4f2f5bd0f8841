import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { Track } from '@/domain/items';
import { formatClockTime } from '@/localisation/formatDuration';
import { joinParts } from '@/localisation/formatItem';
import { LevelIndicator } from '../shared/music/LevelIndicator';
import { TrackMenuButton } from '../shared/music/TrackMenuButton';
import { useIsCurrentTrack } from '../shared/music/useMusicState';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import type { AlbumRow } from './albumRows';

const NumberCell = styled.View`
    min-width: 20px;
    align-items: center;
`;

interface AlbumTrackRowProps {
    row: Extract<AlbumRow, { type: 'track' }>;
    onPlay(trackIndex: number): void;
    onOpenMenu(track: Track): void;
}

export const AlbumTrackRow = memo(function AlbumTrackRow({
    row: { track, trackIndex, badge, artistName },
    onPlay,
    onOpenMenu,
}: AlbumTrackRowProps): ReactNode {
    const isCurrent = useIsCurrentTrack(track.id);
    const isOnline = useIsOnline();
    const isLargeText = useIsLargeText();
    const duration = formatClockTime(track.durationMs);

    const number = (
        <Text variant="footnote" color="textSecondary" isTabular>
            {track.trackNumber ?? trackIndex + 1}
        </Text>
    );
    const details = (
        <>
            {badge ? <Badge label={badge} /> : null}
            <Text variant="footnote" color={isCurrent ? 'accent' : 'textSecondary'} isTabular>
                {duration}
            </Text>
        </>
    );

    return (
        <ListRow
            title={track.title}
            subtitle={isLargeText ? joinParts([artistName, badge, duration]) : artistName}
            minHeight={artistName ? 54 : 48}
            leading={<NumberCell>{isCurrent ? <LevelIndicator /> : number}</NumberCell>}
            trailing={isLargeText ? null : details}
            action={<TrackMenuButton title={track.title} onPress={() => onOpenMenu(track)} />}
            isActive={isCurrent}
            isDisabled={!isOnline}
            aria-label={[track.title, artistName, badge, duration].filter(Boolean).join(', ')}
            aria-selected={isCurrent}
            onPress={() => onPlay(trackIndex)}
            onLongPress={() => onOpenMenu(track)}
        />
    );
});
