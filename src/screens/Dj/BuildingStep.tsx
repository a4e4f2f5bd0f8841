import { useEffect, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { Button } from '@/components/Button';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { DjRequest } from '@/dj/DjRequest';
import type { ImagePath } from '@/domain/items';
import { t } from '@/localisation';
import { formatCount } from '@/localisation/formatNumber';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { CoverFan } from './CoverFan';

/** Cancel appears where Build was, so the second tap of a double tap would land on it. */
const DOUBLE_TAP_INTERVAL_MS = 300;

const Summary = styled.View`
    padding: ${SPACING.xxl}px ${SPACING.sm}px ${SPACING.md}px;
    gap: ${SPACING.xs}px;
`;

const Title = styled(Text)`
    margin-top: ${SPACING.xxl}px;
`;

const Status = styled.View`
    margin-top: ${SPACING.xs}px;
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: ${SPACING.xs}px;
`;

const StatusText = styled(Text)`
    flex-shrink: 1;
`;

const Rows = styled(SkeletonGroup)`
    margin: 0 -${SCREEN_MARGIN}px;
`;

function formatStatus(playlistLength: number, sampleSize: number | null): string {
    if (sampleSize === null) {
        return t('dj.building.reading');
    }
    return t('dj.building.choosing', {
        length: Math.min(playlistLength, sampleSize),
        tracks: formatCount('track', sampleSize),
    });
}

interface BuildingStepProps {
    request: DjRequest;
    sampleSize: number | null;
    coverPaths: ImagePath[];
    onCancel(): void;
}

export function BuildingStep({
    request,
    sampleSize,
    coverPaths,
    onCancel,
}: BuildingStepProps): ReactNode {
    const [isCancelReady, setIsCancelReady] = useState(false);
    useAnnouncement(t('dj.building.title'));
    useHardwareBack(onCancel);

    useEffect(() => {
        const timer = setTimeout(() => setIsCancelReady(true), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Screen
            header={<LargeTitleBar title={t('dj.title')} />}
            background={<BlurredArtwork path={coverPaths[0] ?? null} height={400} />}
            footer={
                <Button
                    variant="secondary"
                    label={t('common.cancel')}
                    isDisabled={!isCancelReady}
                    onPress={onCancel}
                />
            }
        >
            <ScreenScrollView isBounded>
                <Summary>
                    <CoverFan paths={coverPaths} size={148} />
                    <Title role="heading" variant="title" align="center">
                        {t('dj.building.title')}
                    </Title>
                    <Text color="textSecondary" align="center">
                        {t('dj.building.quote', { prompt: request.prompt })}
                    </Text>
                    <Status aria-live="polite">
                        <Spinner size={16} />
                        <StatusText variant="footnote" color="textSecondary">
                            {formatStatus(request.playlistLength, sampleSize)}
                        </StatusText>
                    </Status>
                </Summary>
                <Rows>
                    <MediaRowSkeleton />
                    <MediaRowSkeleton />
                    <MediaRowSkeleton />
                </Rows>
            </ScreenScrollView>
        </Screen>
    );
}
