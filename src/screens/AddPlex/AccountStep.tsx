import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useCallback, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/FormScreen';
import { t } from '@/localisation';
import { getAccount, type PlexAccount, type PlexUser } from '@/media-servers/plex/account/users';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { AccountErrorState } from './AccountErrorState';
import { HomeUserGrid } from './HomeUserGrid';
import { HomeUserStep } from './HomeUserStep';
import { LoadingState } from './LoadingState';
import { ServerStep } from './ServerStep';
import type { StepProps } from './StepProps';
import { useAsyncResult } from './useAsyncResult';

interface UserChoiceProps extends StepProps {
    account: PlexAccount;
    title: string;
}

/** Signing in again offers no choice: it continues as the saved server's user. */
function UserChoice({ account, title, ...stepProps }: UserChoiceProps): ReactNode {
    const { savedServer, onBack, onRestart } = stepProps;
    const { user, homeUsers } = account;
    const [selectedUser, setSelectedUser] = useState<PlexUser | null>(null);

    // Android's Back returns to the users, like the back button, and so keeps the approval.
    useHardwareBack(selectedUser && (() => setSelectedUser(null)));

    if (savedServer ? savedServer.userId === user.id : homeUsers.length === 0) {
        return <ServerStep {...stepProps} user={user} />;
    }

    const homeUser = selectedUser ?? homeUsers.find(({ id }) => id === savedServer?.userId);
    if (homeUser) {
        const closeUserStep = savedServer ? onBack : () => setSelectedUser(null);
        return (
            <HomeUserStep
                {...stepProps}
                accountToken={user.accountToken}
                homeUser={homeUser}
                onBack={closeUserStep}
            />
        );
    }

    if (savedServer) {
        const names = {
            signedInName: user.name,
            name: savedServer.userName,
            serverName: savedServer.name,
        };
        return (
            <FormScreen title={title} onBack={onBack}>
                <EmptyState
                    icon={UserX}
                    title={t('addPlex.users.otherAccountTitle')}
                    message={t('addPlex.users.otherAccount', names)}
                    primaryAction={{ label: t('addPlex.switchAccount'), onPress: onRestart }}
                />
            </FormScreen>
        );
    }

    return (
        <FormScreen
            title={t('addPlex.users.title')}
            subtitle={t('addPlex.users.subtitle')}
            onBack={onBack}
        >
            <HomeUserGrid users={homeUsers} onSelect={setSelectedUser} />
        </FormScreen>
    );
}

interface AccountStepProps extends StepProps {
    accountToken: string;
    title: string;
}

/** Loads the account that approved the sign-in, and continues with one of its users. */
export function AccountStep({ accountToken, ...props }: AccountStepProps): ReactNode {
    const { context, title, onBack, onRestart } = props;
    const [account, reload] = useAsyncResult(
        useCallback(() => getAccount(context, accountToken), [context, accountToken]),
    );

    if (account.status === 'loaded') {
        return <UserChoice {...props} account={account.value} />;
    }
    return (
        <FormScreen title={title} onBack={onBack}>
            {account.status === 'failed' ? (
                <AccountErrorState
                    errorKind={account.errorKind}
                    onRetry={reload}
                    onRestart={onRestart}
                />
            ) : (
                <LoadingState text={t('addPlex.signingIn')} />
            )}
        </FormScreen>
    );
}
