import { memo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { MediaItem } from '@/domain/items';
import { t } from '@/localisation';
import { formatItemCaption, formatItemTitle } from '@/localisation/formatItem';
import { RADIUS } from '@/theme/layout';
import { Artwork } from './Artwork';
import { ARTWORK_SHAPES, getArtworkPath } from './artworkShape';
import { OfflineBadge } from './OfflineBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCardWidth } from './useCardWidth';
import { useIsLargeText } from './useIsLargeText';
import { WatchMark } from './WatchMark';
import { formatWatchState, getWatchState } from './watchState';

const OFFLINE_ARTWORK = { opacity: 0.6 };

const Captions = styled.View`
    min-height: 41px;
    padding-top: 6px;
    gap: 1px;
`;

const CaptionBadge = styled(OfflineBadge)`
    align-self: flex-start;
    margin-top: 2px;
`;

interface MediaCardProps {
    item: MediaItem;
    /** Defaults to the carousel width of the item's type. */
    width?: number;
    title?: string;
    caption?: string;
    isOffline?: boolean;
    onPress(item: MediaItem): void;
    onLongPress?(item: MediaItem): void;
    style?: StyleProp<ViewStyle>;
}

/** A poster, episode still, cover or portrait, by the item's type, over two captions. */
export const MediaCard = memo(function MediaCard({
    item,
    width: gridWidth,
    title = formatItemTitle(item),
    caption = formatItemCaption(item),
    isOffline = false,
    onPress,
    onLongPress,
    style,
}: MediaCardProps): ReactNode {
    const carouselWidth = useCardWidth(item.type);
    const width = gridWidth ?? carouselWidth;
    const lineCount = useIsLargeText() ? 2 : 1;
    const { aspectRatio, isRound } = ARTWORK_SHAPES[item.type];
    const align = isRound ? 'center' : undefined;
    const watchState = getWatchState(item);
    const labelParts = [
        title,
        caption,
        formatWatchState(watchState),
        isOffline && t('common.offline'),
    ];

    return (
        <Touchable
            feedback="scale"
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onPress(item)}
            onLongPress={onLongPress && (() => onLongPress(item))}
            style={[{ width }, style]}
        >
            <Artwork
                path={getArtworkPath(item)}
                type={item.type}
                width={width}
                height={Math.round(width / aspectRatio)}
                radius={isRound ? RADIUS.full : RADIUS.md}
                style={isOffline && OFFLINE_ARTWORK}
            >
                <WatchMark state={watchState} />
            </Artwork>
            <Captions>
                <Text variant="footnote" weight="medium" align={align} numberOfLines={lineCount}>
                    {title}
                </Text>
                {isOffline ? (
                    <CaptionBadge />
                ) : (
                    <Text
                        variant="caption"
                        color="textSecondary"
                        align={align}
                        numberOfLines={lineCount}
                    >
                        {caption}
                    </Text>
                )}
            </Captions>
        </Touchable>
    );
});
