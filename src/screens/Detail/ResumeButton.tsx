import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { InlineIcon } from '@/components/InlineIcon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { getProgressRatio, isInProgress, type Progress } from '@/domain/progress';
import { t } from '@/localisation';
import { formatTimeLeft } from '@/localisation/formatDuration';
import { RADIUS, SPACING } from '@/theme/layout';

const Container = styled(Touchable)`
    min-height: 50px;
    padding: 0 ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.accent};
`;

const Label = styled(Text)`
    flex-shrink: 1;
`;

const Meter = styled.View`
    flex: 1;
    margin: 0 ${SPACING.xxs}px;
`;

const MeterTrack = styled(ProgressBar)`
    opacity: 0.28;
`;

const Stack = styled.View`
    gap: ${SPACING.xs}px;
`;

const ProgressLine = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

interface ResumeButtonProps {
    progress: Progress | null;
    /** Names the episode on a show's button. */
    episode?: string;
    isDisabled: boolean;
    onPress(): void;
}

/** "Resume" with the progress and the time left, or "Play" without progress. */
export function ResumeButton({
    progress,
    episode,
    isDisabled,
    onPress,
}: ResumeButtonProps): ReactNode {
    const isLargeText = useIsLargeText();

    if (isDisabled || progress === null || !isInProgress(progress)) {
        const playLabel = episode ? t('detail.playEpisode', { episode }) : t('common.play');
        return (
            <Button
                icon={Play}
                isIconFilled
                label={playLabel}
                isDisabled={isDisabled}
                onPress={onPress}
            />
        );
    }

    const label = episode ? t('detail.resumeEpisode', { episode }) : t('detail.resume');
    const ratio = getProgressRatio(progress);
    const timeLeft = formatTimeLeft(progress);

    if (isLargeText) {
        return (
            <Stack>
                <Button icon={Play} isIconFilled label={label} onPress={onPress} />
                <ProgressLine>
                    <Meter>
                        <ProgressBar ratio={ratio} height={6} />
                    </Meter>
                    <Text variant="footnote" color="textSecondary">
                        {timeLeft}
                    </Text>
                </ProgressLine>
            </Stack>
        );
    }

    return (
        <Container feedback="dim" aria-label={`${label}, ${timeLeft}`} onPress={() => onPress()}>
            <InlineIcon icon={Play} size={16} color="onAccent" isFilled />
            <Label variant="headline" color="onAccent" numberOfLines={1}>
                {label}
            </Label>
            <Meter>
                <MeterTrack ratio={1} color="onAccent" trackColor="accent" />
                <ProgressBar
                    ratio={1}
                    color="onAccent"
                    style={[StyleSheet.absoluteFill, { width: `${ratio * 100}%` }]}
                />
            </Meter>
            <Text variant="footnote" weight="medium" color="onAccent">
                {timeLeft}
            </Text>
        </Container>
    );
}
