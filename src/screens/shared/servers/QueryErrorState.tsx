import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { isAccessLost } from '@/store/api/defineServerQuery';
import { useActiveServer } from './ActiveServerContext';
import { ServerSwitcher } from './ServerSwitcher';
import { useReconnect } from './useReconnect';
import { useSignInAgain } from './useSignInAgain';

interface QueryErrorStateProps {
    errorKind: MediaServerErrorKind;
    onRetry(): void;
}

/** Takes the place of content that failed to load and has no stored copy. */
export function QueryErrorState({ errorKind, onRetry }: QueryErrorStateProps): ReactNode {
    const server = useActiveServer();
    const { name } = server;
    const { isReconnecting, reconnect } = useReconnect(server.id);
    const signInAgain = useSignInAgain();
    const switcher = useSheet();
    const retryAction = { label: t('common.retry'), icon: RefreshCw, onPress: onRetry };
    const switchAction = { label: t('servers.switch'), onPress: switcher.open };

    function describeFailure(): ComponentProps<typeof EmptyState> {
        if (server.status === 'unauthorized') {
            return {
                icon: KeyRound,
                title: t('servers.signedOutTitle', { name }),
                primaryAction: {
                    label: t('servers.signInAgain'),
                    onPress: () => signInAgain(server),
                },
                secondaryAction: switchAction,
            };
        }
        if (server.status === 'offline') {
            return {
                icon: CloudOff,
                title: t('servers.unreachableTitle', { name }),
                // Every query is fetched again when the server comes back online.
                primaryAction: { ...retryAction, onPress: reconnect, isLoading: isReconnecting },
                secondaryAction: switchAction,
            };
        }
        return isAccessLost(errorKind)
            ? { icon: SearchX, title: t('servers.unavailableTitle'), primaryAction: retryAction }
            : {
                  icon: CircleAlert,
                  tone: 'danger',
                  title: t('servers.loadFailed'),
                  primaryAction: retryAction,
              };
    }

    return (
        <>
            <EmptyState message={t(`errors.${errorKind}`)} {...describeFailure()} />
            <ServerSwitcher sheet={switcher} />
        </>
    );
}
