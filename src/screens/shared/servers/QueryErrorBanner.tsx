import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';
import { t } from '@/localisation';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { useIsOnline } from './ActiveServerContext';

interface QueryErrorBannerProps {
    errorKind: MediaServerErrorKind | null;
    title?: string;
    onRetry(): void;
    style?: StyleProp<ViewStyle>;
}

/** A failed refresh of content that is on screen. `ServerStatusBanner` covers a server that is not online. */
export function QueryErrorBanner({
    errorKind,
    title = t('servers.refreshFailed'),
    onRetry,
    style,
}: QueryErrorBannerProps): ReactNode {
    const isOnline = useIsOnline();
    if (errorKind === null || !isOnline) {
        return null;
    }
    return (
        <Banner
            tone="danger"
            title={title}
            message={t(`errors.${errorKind}`)}
            action={{ label: t('common.retry'), onPress: onRetry }}
            style={style}
        />
    );
}
