import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/localisation';
import { useIsOnline } from '../servers/ActiveServerContext';

/** For a list that has no filter and no items. */
export function EmptyList({ onRefresh }: { onRefresh(): void }): ReactNode {
    if (!useIsOnline()) {
        return (
            <EmptyState
                icon={CloudOff}
                title={t('library.nothingSaved.title')}
                message={t('library.nothingSaved.message')}
            />
        );
    }
    return (
        <EmptyState
            icon={FolderOpen}
            title={t('library.empty.title')}
            message={t('library.empty.message')}
            secondaryAction={{ label: t('library.refresh'), onPress: onRefresh }}
        />
    );
}
