import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useReduceMotion } from '@/components/useReduceMotion';
import type { LyricLine } from '@/domain/playback';
import { t } from '@/localisation';
import { findActiveLineIndex } from '@/playback/timed-text/parseLyrics';
import { SPACING } from '@/theme/layout';
import { useMusicController, useMusicState } from '../shared/music/useMusicState';
import { useSideMargin } from './useSideMargin';

/** Half the interval of progress events, so that a line is as often early as late. */
const LOOKAHEAD_MS = 500;
const USER_SCROLL_HOLD_MS = 4_000;

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.xxl },
});

const LineText = styled(Text)<{ $isDimmed: boolean }>`
    padding: 10px 0;
    opacity: ${({ $isDimmed }) => ($isDimmed ? 0.58 : 1)};
`;

interface LineProps {
    line: LyricLine;
    index: number;
    isActive: boolean;
    onLayout(index: number, event: LayoutChangeEvent): void;
}

const Line = memo(function Line({
    line: { text, startMs },
    index,
    isActive,
    onLayout,
}: LineProps): ReactNode {
    const controller = useMusicController();

    if (startMs === null) {
        return (
            <LineText variant="lyrics" $isDimmed={false}>
                {text}
            </LineText>
        );
    }
    return (
        <Touchable
            aria-label={text || t('nowPlaying.lyrics.pause')}
            aria-selected={isActive}
            onLayout={event => onLayout(index, event)}
            onPress={() => controller.seekTo(startMs)}
        >
            <LineText variant="lyrics" $isDimmed={!isActive}>
                {text || '…'}
            </LineText>
        </Touchable>
    );
});

/** Follows the line being sung, except just after the user has scrolled. A tap on a line seeks. */
export function LyricLines({ lines }: { lines: LyricLine[] }): ReactNode {
    const activeIndex = useMusicState(state =>
        findActiveLineIndex(lines, state.positionMs + LOOKAHEAD_MS),
    );
    const isMotionReduced = useReduceMotion();
    // The line before the active one stays in view, unless large text leaves no room for both.
    const leadingLineCount = useIsLargeText() ? 0 : 1;
    const scrollViewRef = useRef<ScrollView>(null);
    const lineOffsetsRef = useRef(new Map<number, number>());
    const activeIndexRef = useRef(activeIndex);
    const userScrolledAtRef = useRef(0);

    const scrollToActiveLine = useCallback(
        (isAnimated: boolean) => {
            if (Date.now() - userScrolledAtRef.current > USER_SCROLL_HOLD_MS) {
                const y =
                    lineOffsetsRef.current.get(activeIndexRef.current - leadingLineCount) ?? 0;
                scrollViewRef.current?.scrollTo({ y, animated: isAnimated });
            }
        },
        [leadingLineCount],
    );

    const saveLineOffset = useCallback(
        (index: number, event: LayoutChangeEvent) => {
            lineOffsetsRef.current.set(index, event.nativeEvent.layout.y);
            if (index === activeIndexRef.current - leadingLineCount) {
                scrollToActiveLine(false);
            }
        },
        [leadingLineCount, scrollToActiveLine],
    );

    useEffect(() => {
        activeIndexRef.current = activeIndex;
        scrollToActiveLine(!isMotionReduced);
    }, [activeIndex, isMotionReduced, scrollToActiveLine]);

    function holdAutoScroll(): void {
        userScrolledAtRef.current = Date.now();
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={[styles.content, { paddingHorizontal: useSideMargin() }]}
            showsVerticalScrollIndicator={false}
            onScrollBeginDrag={holdAutoScroll}
            onScrollEndDrag={holdAutoScroll}
        >
            {lines.map((line, index) => (
                <Line
                    key={index}
                    line={line}
                    index={index}
                    isActive={index === activeIndex}
                    onLayout={saveLineOffset}
                />
            ))}
        </ScrollView>
    );
}
