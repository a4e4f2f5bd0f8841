import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Banner } from '@/components/Banner';
import { useScreenInsets } from '@/components/ScreenContext';
import { t } from '@/localisation';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

const Overlay = styled.View`
    position: absolute;
    z-index: 1;
    align-self: center;
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    padding: 0 ${SCREEN_MARGIN}px;
`;

interface PageErrorBannerProps {
    errorKind: MediaServerErrorKind;
    onRetry(): void;
}

/** Floats over the list, since a failed page can be anywhere in it. */
export function PageErrorBanner({ errorKind, onRetry }: PageErrorBannerProps): ReactNode {
    const { bottom } = useScreenInsets();
    const { shadows } = useTheme();

    return (
        <Overlay style={{ bottom: bottom + SPACING.sm }}>
            <Banner
                tone="danger"
                title={t('library.pageFailed')}
                message={t(`errors.${errorKind}`)}
                action={{ label: t('common.retry'), onPress: onRetry }}
                style={{ boxShadow: shadows.floating }}
            />
        </Overlay>
    );
}
