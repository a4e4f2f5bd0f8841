import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { QueryErrorBanner } from '../servers/QueryErrorBanner';
import { ServerStatusBanner } from '../servers/ServerStatusBanner';

const styles = StyleSheet.create({
    banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
});

interface StatusBannersProps {
    errorKind: MediaServerErrorKind | null;
    onRetry(): void;
}

/** Says that the server is offline, or else that a refresh failed. */
export function StatusBanners({ errorKind, onRetry }: StatusBannersProps): ReactNode {
    return (
        <>
            <ServerStatusBanner style={styles.banner} />
            <QueryErrorBanner errorKind={errorKind} onRetry={onRetry} style={styles.banner} />
        </>
    );
}
