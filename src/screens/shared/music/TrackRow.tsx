import { memo, type ReactNode } from 'react';
import { Artwork } from '@/components/Artwork';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { Track } from '@/domain/items';
import { RADIUS } from '@/theme/layout';
import { useIsOnline } from '../servers/ActiveServerContext';
import { LevelIndicator } from './LevelIndicator';
import { formatTrackArtist } from './trackLabels';
import { TrackMenuButton } from './TrackMenuButton';
import { useIsCurrentTrack } from './useMusicState';

interface TrackRowProps {
    track: Track;
    /** The default is the artist. */
    subtitle?: string | null;
    badge?: string | null;
    /** Short text before the menu button, such as the duration. */
    detail?: string;
    onPress(track: Track): void;
    onOpenMenu(track: Track): void;
}

export const TrackRow = memo(function TrackRow({
    track,
    subtitle = formatTrackArtist(track),
    badge,
    detail,
    onPress,
    onOpenMenu,
}: TrackRowProps): ReactNode {
    const isCurrent = useIsCurrentTrack(track.id);
    const isOnline = useIsOnline();
    const isLargeText = useIsLargeText();
    const hasTrailingSpace = !useIsNarrow() && !isLargeText;

    return (
        <ListRow
            title={track.title}
            subtitle={subtitle}
            minHeight={58}
            leading={<Artwork path={track.posterPath} type="track" width={44} radius={RADIUS.sm} />}
            trailing={
                <>
                    {isCurrent && <LevelIndicator />}
                    {badge && hasTrailingSpace ? <Badge label={badge} /> : null}
                    {detail && hasTrailingSpace ? (
                        <Text variant="footnote" color="textSecondary" isTabular>
                            {detail}
                        </Text>
                    ) : null}
                </>
            }
            action={<TrackMenuButton title={track.title} onPress={() => onOpenMenu(track)} />}
            isActive={isCurrent}
            aria-selected={isCurrent}
            isDisabled={!isOnline}
            onPress={() => onPress(track)}
            onLongPress={() => onOpenMenu(track)}
        />
    );
});
