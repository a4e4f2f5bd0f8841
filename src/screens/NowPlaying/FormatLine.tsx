import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { AudioFile } from '@/domain/items';
import { RADIUS, SPACING } from '@/theme/layout';
import { useMusicState } from '../shared/music/useMusicState';
import { describeFormat } from './describeFormat';

const Container = styled.View`
    min-height: 52px;
    padding: ${SPACING.xs}px ${SPACING.sm}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
    border-radius: ${RADIUS.lg}px;
    border-width: ${StyleSheet.hairlineWidth}px;
    border-color: ${({ theme }) => theme.colors.border};
    background-color: ${({ theme }) => theme.colors.surfaceOnArtwork};
`;

const Lines = styled.View`
    flex: 1;
`;

interface FormatLineProps {
    file: AudioFile;
    outputSampleRateHz: number | null;
}

export function FormatLine({ file, outputSampleRateHz }: FormatLineProps): ReactNode {
    const isDeliveryKnown = useMusicState(state => state.isDeliveryKnown);
    const convertedCodec = useMusicState(state => state.convertedCodec);
    const isLargeText = useIsLargeText();
    const hasBadgeSpace = !useIsNarrow() && !isLargeText;
    const { source, output, badge } = describeFormat({
        file,
        outputSampleRateHz,
        isDeliveryKnown,
        convertedCodec,
    });

    return (
        <Container accessible>
            <Icon icon={AudioWaveform} color="accent" />
            <Lines>
                <Text variant="footnote" weight="semiBold">
                    {source}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {output}
                </Text>
            </Lines>
            {badge && hasBadgeSpace ? <Badge label={badge} variant="outline" /> : null}
        </Container>
    );
}
