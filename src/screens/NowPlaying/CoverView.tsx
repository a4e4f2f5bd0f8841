import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { SPRING } from '@/theme/motion';
import { formatTrackArtist, formatTrackTitle } from '../shared/music/trackLabels';
import { useMusicState } from '../shared/music/useMusicState';
import { useToggleFavorite } from '../shared/music/useToggleFavorite';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { ServerStatusBanner } from '../shared/servers/ServerStatusBanner';
import { DismissArea } from './DismissArea';
import { FormatLine } from './FormatLine';
import { useSideMargin } from './useSideMargin';
import type { SlideControls } from './useSlideTransition';

const PAUSED_SCALE = 0.88;
const LARGE_TEXT_COVER_SIZE = 160;

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
    // The cover is sized from its frame, so it must not give the frame a size in turn.
    cover: { position: 'absolute' },
});

const CoverFrame = styled.View<{ $minHeight: number }>`
    flex: 1;
    min-height: ${({ $minHeight }) => $minHeight}px;
    margin-bottom: ${SPACING.xs}px;
    align-items: center;
    justify-content: center;
`;

const TitleRow = styled.View`
    margin-right: -${SPACING.sm}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Titles = styled.View`
    flex: 1;
    gap: 2px;
`;

function Cover({
    track,
    minSize,
}: {
    track: Track | null | undefined;
    minSize: number;
}): ReactNode {
    const [size, setSize] = useState(0);
    const isPaused = useMusicState(state => state.status === 'paused');
    const scale = useAnimatedStyle(() => ({
        transform: [{ scale: withSpring(isPaused ? PAUSED_SCALE : 1, SPRING) }],
    }));

    function fitCover({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        setSize(Math.floor(Math.min(layout.width, layout.height)));
    }

    return (
        <CoverFrame $minHeight={minSize} onLayout={fitCover}>
            <Animated.View style={[styles.cover, scale]}>
                {size > 0 && (
                    <Artwork
                        path={track?.posterPath ?? null}
                        type="track"
                        width={size}
                        radius={RADIUS.xl}
                        hasShadow
                    />
                )}
            </Animated.View>
        </CoverFrame>
    );
}

interface CoverViewProps {
    track: Track | null | undefined;
    outputSampleRateHz: number | null;
    slide: SlideControls;
}

export function CoverView({ track, outputSampleRateHz, slide }: CoverViewProps): ReactNode {
    const toggleFavorite = useToggleFavorite();
    const isOnline = useIsOnline();
    const isLargeText = useIsLargeText();
    const contentStyle = [styles.content, { paddingHorizontal: useSideMargin() }];

    const content = (
        <>
            <Cover track={track} minSize={isLargeText ? LARGE_TEXT_COVER_SIZE : 0} />
            <TitleRow>
                <Titles>
                    <Text role="heading" variant="title" numberOfLines={2}>
                        {formatTrackTitle(track)}
                    </Text>
                    <Text
                        variant="headline"
                        weight="regular"
                        color="textSecondary"
                        numberOfLines={isLargeText ? 2 : 1}
                    >
                        {formatTrackArtist(track)}
                    </Text>
                </Titles>
                {track && (
                    <IconButton
                        icon={Heart}
                        label={t(
                            track.isFavorite
                                ? 'music.menu.removeFavorite'
                                : 'music.menu.addFavorite',
                        )}
                        variant="plain"
                        size={MIN_TOUCH_SIZE}
                        iconSize={23}
                        color={track.isFavorite ? 'accent' : 'textPrimary'}
                        isFilled={track.isFavorite}
                        isDisabled={!isOnline}
                        onPress={() => toggleFavorite(track, { showsConfirmation: false })}
                    />
                )}
            </TitleRow>
            <ServerStatusBanner offlineMessage={t('nowPlaying.offlineMessage')} />
            {isOnline && track?.file && (
                <FormatLine file={track.file} outputSampleRateHz={outputSampleRateHz} />
            )}
        </>
    );

    return isLargeText ? (
        <ScrollView contentContainerStyle={contentStyle}>{content}</ScrollView>
    ) : (
        <DismissArea slide={slide} style={contentStyle}>
            {content}
        </DismissArea>
    );
}
