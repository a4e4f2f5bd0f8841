import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { SeekBar } from '@/components/SeekBar';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { formatClockTime } from '@/localisation/formatDuration';
import { useMusicController, useMusicState } from '../shared/music/useMusicState';

const Times = styled.View`
    margin-top: -10px;
    flex-direction: row;
    justify-content: space-between;
    pointer-events: none;
`;

export function PositionBar({ durationMs }: { durationMs: number }): ReactNode {
    const controller = useMusicController();
    const positionMs = useMusicState(state => state.positionMs);
    const [scrubPositionMs, setScrubPositionMs] = useState<number | null>(null);
    // Whole seconds, so that both times change together.
    const elapsedMs = Math.floor((scrubPositionMs ?? positionMs) / 1000) * 1000;

    return (
        <View>
            <SeekBar
                label={t('nowPlaying.position')}
                positionMs={positionMs}
                durationMs={durationMs}
                onSeek={controller.seekTo}
                onScrub={setScrubPositionMs}
            />
            <Times aria-hidden>
                <Text variant="caption" color="textSecondary" isTabular>
                    {formatClockTime(elapsedMs)}
                </Text>
                <Text variant="caption" color="textSecondary" isTabular>
                    {t('nowPlaying.remainingTime', {
                        time: formatClockTime(durationMs - elapsedMs),
                    })}
                </Text>
            </Times>
        </View>
    );
}
