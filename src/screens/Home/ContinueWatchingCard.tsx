import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { DarkTheme } from '@/components/DarkTheme';
import { Gradient } from '@/components/Gradient';
import { IconButton } from '@/components/IconButton';
import { OfflineBadge } from '@/components/OfflineBadge';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { ImagePath, VideoItem } from '@/domain/items';
import { getProgressRatio } from '@/domain/progress';
import { t } from '@/localisation';
import { formatTimeLeft } from '@/localisation/formatDuration';
import { formatEpisodeCode, formatItemTitle, joinParts } from '@/localisation/formatItem';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { useWideCardSize } from './useWideCardSize';

const PADDING = 14;
const PLAY_BUTTON_BOTTOM = 27;
const SHADE_STOPS = [
    [0.35, 0],
    [0.65, 0.5],
    [1, 0.88],
] as const;

const Overlay = styled.View`
    position: absolute;
    left: ${PADDING}px;
    right: ${PADDING}px;
    bottom: ${PADDING}px;
`;

const Below = styled.View`
    padding-top: ${SPACING.xs}px;
`;

const Lines = styled.View<{ $hasButton: boolean }>`
    padding: 0 ${({ $hasButton }) => ($hasButton ? MIN_TOUCH_SIZE + SPACING.xs : 0)}px
        ${SPACING.sm}px 0;
`;

const CornerBadge = styled(OfflineBadge)`
    position: absolute;
    top: ${PADDING}px;
    left: ${PADDING}px;
    background-color: ${({ theme }) => theme.colors.barBackground};
`;

const PlayButton = styled(IconButton)<{ $top: number }>`
    position: absolute;
    top: ${({ $top }) => $top}px;
    right: ${PADDING}px;
    padding-left: 2px;
    background-color: ${({ theme }) => theme.colors.onArtwork};
`;

interface ContinueWatchingCardProps {
    item: VideoItem;
    isOffline: boolean;
    canResume: boolean;
    onPress(item: VideoItem): void;
    onLongPress(item: VideoItem): void;
    onResume(item: VideoItem): void;
}

export function getWideArtworkPath(item: VideoItem): ImagePath | null {
    return (
        item.backdropPath ?? (item.type === 'episode' ? item.stillPath : null) ?? item.posterPath
    );
}

export const ContinueWatchingCard = memo(function ContinueWatchingCard({
    item,
    isOffline,
    canResume,
    onPress,
    onLongPress,
    onResume,
}: ContinueWatchingCardProps): ReactNode {
    const { colors } = useTheme();
    const { width, height } = useWideCardSize();
    const isLargeText = useIsLargeText();
    const lineCount = isLargeText ? 2 : 1;
    const title = formatItemTitle(item);
    const caption = joinParts([
        item.type === 'episode' && formatEpisodeCode(item),
        formatTimeLeft(item.progress),
    ]);

    const summary = (
        <>
            <Lines $hasButton={!isLargeText}>
                <Text variant="headline" numberOfLines={lineCount}>
                    {title}
                </Text>
                <Text variant="footnote" numberOfLines={lineCount}>
                    {caption}
                </Text>
            </Lines>
            <ProgressBar ratio={getProgressRatio(item.progress)} trackColor="iconMuted" />
        </>
    );

    return (
        <View style={{ width }}>
            <Touchable
                feedback="scale"
                aria-label={[title, caption, isOffline && t('common.offline')]
                    .filter(Boolean)
                    .join(', ')}
                onPress={() => onPress(item)}
                onLongPress={() => onLongPress(item)}
            >
                <Artwork
                    path={getWideArtworkPath(item)}
                    type={item.type}
                    width={width}
                    height={height}
                    radius={RADIUS.xl}
                >
                    <Gradient color={colors.artworkShade} stops={SHADE_STOPS} />
                    <DarkTheme>
                        {isOffline && <CornerBadge />}
                        {!isLargeText && <Overlay>{summary}</Overlay>}
                    </DarkTheme>
                </Artwork>
                {isLargeText && <Below>{summary}</Below>}
            </Touchable>
            <PlayButton
                $top={height - MIN_TOUCH_SIZE - (isLargeText ? PADDING : PLAY_BUTTON_BOTTOM)}
                icon={Play}
                label={t('home.resumeItem', { title })}
                size={MIN_TOUCH_SIZE}
                iconSize={18}
                color="artworkShade"
                isFilled
                isDisabled={!canResume}
                onPress={() => onResume(item)}
            />
        </View>
    );
});
