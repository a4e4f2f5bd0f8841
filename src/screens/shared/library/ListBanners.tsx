import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaItem } from '@/domain/items';
import { t } from '@/localisation';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import type { ListSource } from '../paging/ListSource';
import { QueryErrorBanner } from '../servers/QueryErrorBanner';
import { ServerStatusBanner } from '../servers/ServerStatusBanner';

const styles = StyleSheet.create({
    banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.xs },
});

/** Says why a list is not current. An empty list has no saved items to announce. */
export function ListBanners({ source }: { source: ListSource<MediaItem> }): ReactNode {
    return (
        <>
            <ServerStatusBanner
                offlineMessage={source.totalCount === 0 ? undefined : t('library.offlineMessage')}
                style={styles.banner}
            />
            <QueryErrorBanner
                errorKind={source.refreshErrorKind}
                onRetry={source.refetch}
                style={styles.banner}
            />
        </>
    );
}
