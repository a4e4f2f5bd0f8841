import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { SeekBar } from '@/components/SeekBar';
import { Text } from '@/components/Text';
import { useFontScale } from '@/components/useFontScale';
import { t } from '@/localisation';
import { formatClockTime } from '@/localisation/formatDuration';
import { SPACING } from '@/theme/layout';
import { usePlayer, usePosition } from './PlayerContext';
import { ScrubPreview } from './ScrubPreview';

const Row = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Bar = styled(SeekBar)`
    flex: 1;
`;

/** The bar must keep its width during a drag, so each label reserves the duration's. */
const TimeLabel = styled(Text)<{ $characterCount: number; $fontScale: number }>`
    min-width: ${({ $characterCount, $fontScale }) => $characterCount * $fontScale * 7.5}px;
`;

function floorToSecond(timeMs: number): number {
    return Math.floor(timeMs / 1000) * 1000;
}

interface TimelineRowProps {
    onScrubbingChange(isScrubbing: boolean): void;
}

export function TimelineRow({ onScrubbingChange }: TimelineRowProps): ReactNode {
    const { controller } = usePlayer();
    const positionMs = usePosition(position => floorToSecond(position.positionMs));
    const bufferedMs = usePosition(position => floorToSecond(position.bufferedPositionMs));
    const durationMs = usePosition(position => position.durationMs);
    const [scrubPositionMs, setScrubPositionMs] = useState<number | null>(null);
    const fontScale = useFontScale();
    const shownPositionMs = floorToSecond(scrubPositionMs ?? positionMs);
    const characterCount = formatClockTime(durationMs).length;
    const labelProps = {
        variant: 'footnote',
        weight: 'medium',
        isTabular: true,
        $fontScale: fontScale,
    } as const;

    return (
        <Row>
            <TimeLabel {...labelProps} aria-hidden $characterCount={characterCount}>
                {formatClockTime(shownPositionMs)}
            </TimeLabel>
            <Bar
                label={t('player.seekBar')}
                positionMs={positionMs}
                durationMs={durationMs}
                bufferedMs={bufferedMs}
                thumbColor="onArtwork"
                onSeek={controller.seekTo}
                onScrub={value => {
                    setScrubPositionMs(value);
                    onScrubbingChange(value !== null);
                }}
                renderPreview={previewMs => (
                    <ScrubPreview positionMs={previewMs} offsetMs={previewMs - positionMs} />
                )}
            />
            <TimeLabel
                {...labelProps}
                aria-hidden
                align="right"
                $characterCount={characterCount + 1}
            >
                {t('player.signedValue.negative', {
                    value: formatClockTime(durationMs - shownPositionMs),
                })}
            </TimeLabel>
        </Row>
    );
}
