import { skipToken } from '@reduxjs/toolkit/query/react';
import ListMusic from 'lucide-react-native/icons/list-music';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { t } from '@/localisation';
import type { ServerQueue } from '@/playback/music/MusicController';
import { lyricsQuery } from '@/store/api/music';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useAppSelector } from '@/store/hooks';
import { selectQueue } from '@/store/music-queue';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { useCurrentQueueTrack } from '../shared/music/useMusicState';
import { BottomFade } from './BottomFade';
import { CoverView } from './CoverView';
import { LyricsView } from './LyricsView';
import { NowPlayingHeader } from './NowPlayingHeader';
import { OutputChip } from './OutputChip';
import { PositionBar } from './PositionBar';
import { QueueView } from './QueueView';
import { ToggleButton } from './ToggleButton';
import { TransportControls } from './TransportControls';
import { useAudioRoute } from './useAudioRoute';
import { useSideMargin } from './useSideMargin';
import { useSlideTransition, type SlideControls } from './useSlideTransition';

type ViewName = 'cover' | 'queue' | 'lyrics';

/** Behind the queue and the lyrics, the glow ends above their `BottomFade`. */
const GLOW_HEIGHT_RATIOS = { cover: 0.9, queue: 0.66, lyrics: 0.66 };

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
});

const Column = styled.View`
    flex: 1;
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    align-self: center;
`;

const Body = styled.View`
    flex: 1;
`;

const Footer = styled.View`
    margin: ${SPACING.sm}px -10px 0;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    gap: ${SPACING.sm}px;
`;

const Controls = styled.View<{ $margin: number }>`
    padding: 0 ${({ $margin }) => $margin}px;
    gap: ${SPACING.xxs}px;
`;

// Keeps the output chip centered when there is no lyrics button.
const ButtonCell = styled.View`
    width: ${MIN_TOUCH_SIZE}px;
`;

function NowPlayingContent({
    queue,
    slide,
}: {
    queue: ServerQueue;
    slide: SlideControls;
}): ReactNode {
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const margin = useSideMargin();
    const track = useCurrentQueueTrack();
    const route = useAudioRoute();
    const lyrics = useServerQuery(lyricsQuery, track?.id ?? skipToken);
    const [view, setView] = useState<ViewName>('cover');
    const goBack = view === 'cover' ? slide.dismiss : () => setView('cover');

    useHardwareBack(goBack);

    function toggleView(name: ViewName): void {
        setView(view === name ? 'cover' : name);
    }

    return (
        <>
            <BlurredArtwork
                path={track?.posterPath ?? null}
                height={height * GLOW_HEIGHT_RATIOS[view]}
            />
            <Column
                style={{
                    paddingTop: Math.max(insets.top, SPACING.xs),
                    paddingBottom: Math.max(insets.bottom, SPACING.sm),
                }}
                onAccessibilityEscape={goBack}
            >
                <NowPlayingHeader queueTitle={queue.title} track={track} slide={slide} />
                <Body>
                    {view === 'cover' && (
                        <CoverView
                            track={track}
                            outputSampleRateHz={route.sampleRateHz}
                            slide={slide}
                        />
                    )}
                    {view === 'queue' && <QueueView queue={queue} />}
                    {view === 'lyrics' && <LyricsView track={track} lyrics={lyrics} />}
                    {view !== 'cover' && <BottomFade />}
                </Body>
                <Controls $margin={margin}>
                    <PositionBar durationMs={track?.durationMs ?? 0} />
                    <TransportControls queue={queue} />
                    <Footer>
                        <ButtonCell>
                            {(view === 'lyrics' || Boolean(lyrics.data?.length)) && (
                                <ToggleButton
                                    icon={MessageSquareQuote}
                                    label={t('nowPlaying.lyrics.title')}
                                    isOn={view === 'lyrics'}
                                    onPress={() => toggleView('lyrics')}
                                />
                            )}
                        </ButtonCell>
                        <OutputChip route={route} />
                        <ToggleButton
                            icon={ListMusic}
                            label={t('nowPlaying.queue.title')}
                            isOn={view === 'queue'}
                            onPress={() => toggleView('queue')}
                        />
                    </Footer>
                </Controls>
            </Column>
        </>
    );
}

export function NowPlayingScreen(): ReactNode {
    const { colors } = useTheme();
    const queue = useAppSelector(selectQueue);
    const { controls, style } = useSlideTransition();
    const isQueueEmpty = queue === null;

    useEffect(() => {
        if (isQueueEmpty) {
            controls.dismiss();
        }
    }, [isQueueEmpty, controls]);

    return (
        <Animated.View
            role="dialog"
            aria-modal
            aria-label={t('nowPlaying.title')}
            style={[styles.screen, { backgroundColor: colors.background }, style]}
        >
            {queue && <NowPlayingContent queue={queue} slide={controls} />}
        </Animated.View>
    );
}
