import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { ServerSwitcher } from '../shared/servers/ServerSwitcher';

export function NoMatches(): ReactNode {
    const isOnline = useIsOnline();
    const switcher = useSheet();

    return (
        <>
            <EmptyState
                icon={SearchX}
                title={t(isOnline ? 'search.noMatches.title' : 'search.noMatches.offlineTitle')}
                message={t(
                    isOnline ? 'search.noMatches.message' : 'search.noMatches.offlineMessage',
                )}
                secondaryAction={{ label: t('servers.switch'), onPress: switcher.open }}
            />
            <ServerSwitcher sheet={switcher} />
        </>
    );
}
