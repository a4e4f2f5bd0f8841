import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';
import { t } from '@/localisation';
import { useActiveServer } from './ActiveServerContext';
import { useReconnect } from './useReconnect';
import { useSignInAgain } from './useSignInAgain';

interface ServerStatusBannerProps {
    /** Replaces the sentence under "Offline". */
    offlineMessage?: string;
    style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the active server is online. */
export function ServerStatusBanner({ offlineMessage, style }: ServerStatusBannerProps): ReactNode {
    const server = useActiveServer();
    const { isReconnecting, reconnect } = useReconnect(server.id);
    const signInAgain = useSignInAgain();

    switch (server.status) {
        case 'online':
            return null;
        case 'offline':
            return (
                <Banner
                    icon={CloudOff}
                    title={t('common.offline')}
                    message={offlineMessage ?? t('servers.offlineMessage', { name: server.name })}
                    action={{
                        label: t('common.retry'),
                        onPress: reconnect,
                        isLoading: isReconnecting,
                    }}
                    style={style}
                />
            );
        case 'unauthorized':
            return (
                <Banner
                    icon={KeyRound}
                    title={t('servers.signedOutTitle', { name: server.name })}
                    message={t('servers.signedOutMessage')}
                    action={{ label: t('servers.signInAgain'), onPress: () => signInAgain(server) }}
                    style={style}
                />
            );
    }
}
