import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { formatTrackTotals, sumDurations } from '../shared/music/trackLabels';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { ServerStatusBanner } from '../shared/servers/ServerStatusBanner';
import { CoverMosaic } from './CoverMosaic';

/** In a narrower window "Save to server" wraps, unless large text stacks the buttons. */
const MIN_FULL_LABEL_WINDOW_WIDTH = 390;

const Container = styled.View`
    padding: ${SPACING.xxs}px ${SCREEN_MARGIN}px ${SPACING.xs}px;
    gap: ${SPACING.lg}px;
`;

const Summary = styled.View<{ $isStacked: boolean }>`
    flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
    align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'center')};
    gap: ${SPACING.md}px;
`;

const Lines = styled.View`
    flex-shrink: 1;
    gap: ${SPACING.xxs}px;
`;

const Source = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xxs}px;
`;

interface PreviewHeaderProps {
    name: string;
    tracks: Track[];
    onPlay(): void;
    onSave(): void;
}

export function PreviewHeader({ name, tracks, onPlay, onSave }: PreviewHeaderProps): ReactNode {
    const isLargeText = useIsLargeText();
    const hasLabelSpace = useWindowDimensions().width >= MIN_FULL_LABEL_WINDOW_WIDTH || isLargeText;
    const isDisabled = !useIsOnline() || tracks.length === 0;

    return (
        <Container>
            <Summary $isStacked={isLargeText}>
                <CoverMosaic tracks={tracks} size={124} radius={RADIUS.lg} />
                <Lines>
                    <Source>
                        <Icon icon={Sparkles} size={13} color="textSecondary" />
                        <Text variant="micro" color="textSecondary">
                            {t('dj.title')}
                        </Text>
                    </Source>
                    <Text role="heading" variant="title">
                        {name}
                    </Text>
                    <Text variant="footnote" color="textSecondary">
                        {formatTrackTotals(tracks.length, sumDurations(tracks))}
                    </Text>
                </Lines>
            </Summary>
            <ButtonRow>
                <Button
                    icon={Play}
                    isIconFilled
                    label={t('common.play')}
                    isDisabled={isDisabled}
                    onPress={onPlay}
                />
                <Button
                    variant="secondary"
                    icon={ListPlus}
                    label={t(hasLabelSpace ? 'dj.preview.save' : 'common.save')}
                    aria-label={t('dj.preview.save')}
                    isDisabled={isDisabled}
                    onPress={onSave}
                />
            </ButtonRow>
            <ServerStatusBanner />
        </Container>
    );
}
