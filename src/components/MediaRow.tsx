import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import type { MediaItem } from '@/domain/items';
import { formatEpisodeCode, formatItemCaption, joinParts } from '@/localisation/formatItem';
import { RADIUS } from '@/theme/layout';
import { Artwork } from './Artwork';
import { ARTWORK_SHAPES, getArtworkPath } from './artworkShape';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { OfflineBadge } from './OfflineBadge';

const VERTICAL_PADDING = 14;

interface MediaRowProps {
    item: MediaItem;
    subtitle?: string;
    /** Replaces the chevron. */
    trailing?: ReactNode;
    action?: ReactNode;
    /** The shorter side of the artwork. */
    thumbnailSize?: number;
    isActive?: boolean;
    isOffline?: boolean;
    isDisabled?: boolean;
    onPress(item: MediaItem): void;
    onLongPress?(item: MediaItem): void;
}

function formatSubtitle(item: MediaItem): string {
    return item.type === 'episode'
        ? joinParts([item.showTitle, formatEpisodeCode(item)])
        : formatItemCaption(item);
}

export const MediaRow = memo(function MediaRow({
    item,
    subtitle = formatSubtitle(item),
    action,
    trailing = !action && <Icon icon={ChevronRight} size={18} color="iconMuted" />,
    thumbnailSize = 44,
    isActive,
    isOffline = false,
    isDisabled,
    onPress,
    onLongPress,
}: MediaRowProps): ReactNode {
    const { aspectRatio, isRound } = ARTWORK_SHAPES[item.type];
    const width = Math.round(thumbnailSize * Math.max(aspectRatio, 1));
    const height = Math.round(width / aspectRatio);

    return (
        <ListRow
            title={item.title}
            subtitle={subtitle}
            minHeight={height + VERTICAL_PADDING}
            leading={
                <Artwork
                    path={getArtworkPath(item)}
                    type={item.type}
                    width={width}
                    height={height}
                    radius={isRound ? RADIUS.full : RADIUS.sm}
                />
            }
            trailing={isOffline ? <OfflineBadge /> : trailing}
            action={action}
            isActive={isActive}
            isDisabled={isDisabled}
            onPress={() => onPress(item)}
            onLongPress={onLongPress && (() => onLongPress(item))}
        />
    );
});
