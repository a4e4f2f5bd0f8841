import ServerOff from 'lucide-react-native/icons/server-off';
import { useCallback, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/FormScreen';
import { t } from '@/localisation';
import { getResources } from '@/media-servers/plex/account/servers';
import type { SignedInUser } from '@/media-servers/plex/account/users';
import { AccountErrorState } from './AccountErrorState';
import { LoadingState } from './LoadingState';
import { ServerPicker } from './ServerPicker';
import type { StepProps } from './StepProps';
import { useAsyncResult } from './useAsyncResult';

/** Loads the user's servers. Signing in again offers the saved server only. */
export function ServerStep(props: StepProps & { user: SignedInUser }): ReactNode {
    const { context, savedServer, user, onBack, onRestart } = props;
    const savedMachineId = savedServer?.machineId;
    const [result, reload] = useAsyncResult(
        useCallback(async () => {
            const resources = await getResources(context, user.accountToken);
            return resources.filter(
                ({ machineId }) => !savedMachineId || machineId === savedMachineId,
            );
        }, [context, user, savedMachineId]),
    );

    if (result.status === 'loaded' && result.value.length > 0) {
        return <ServerPicker {...props} resources={result.value} />;
    }

    return (
        <FormScreen
            title={t('addPlex.servers.title')}
            subtitle={t('addPlex.servers.subtitle', { name: user.name })}
            onBack={onBack}
        >
            {result.status === 'loading' && <LoadingState text={t('addPlex.servers.loading')} />}
            {result.status === 'failed' && (
                <AccountErrorState
                    errorKind={result.errorKind}
                    onRetry={reload}
                    onRestart={onRestart}
                />
            )}
            {result.status === 'loaded' && (
                <EmptyState
                    icon={ServerOff}
                    title={t(
                        savedServer ? 'addPlex.servers.missingTitle' : 'addPlex.servers.emptyTitle',
                    )}
                    message={
                        savedServer
                            ? t('addPlex.servers.missing', { name: savedServer.name })
                            : t('addPlex.servers.empty')
                    }
                    primaryAction={{ label: t('common.retry'), onPress: reload }}
                    secondaryAction={{ label: t('addPlex.switchAccount'), onPress: onRestart }}
                />
            )}
        </FormScreen>
    );
}
