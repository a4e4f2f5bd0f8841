import { useCallback, useState, type ReactNode } from 'react';
import { FormScreen } from '@/components/FormScreen';
import { t } from '@/localisation';
import {
    switchHomeUser,
    type PlexUser,
    type SignedInUser,
} from '@/media-servers/plex/account/users';
import { AccountErrorState } from './AccountErrorState';
import { HomePinForm } from './HomePinForm';
import { LoadingState } from './LoadingState';
import { ServerStep } from './ServerStep';
import type { StepProps } from './StepProps';
import { useAsyncResult } from './useAsyncResult';

interface HomeUserStepProps extends StepProps {
    /** The token that approved the sign-in. It is exchanged for `homeUser`'s own. */
    accountToken: string;
    homeUser: PlexUser;
}

function SwitchWithPin({ accountToken, homeUser, ...stepProps }: HomeUserStepProps): ReactNode {
    const { context, onBack, onRestart } = stepProps;
    const [user, setUser] = useState<SignedInUser | null>(null);

    async function verifyPin(pin: string): Promise<boolean> {
        const switchedUser = await switchHomeUser(context, accountToken, homeUser.id, pin);
        setUser(switchedUser);
        return switchedUser !== null;
    }

    if (user) {
        return <ServerStep {...stepProps} user={user} />;
    }
    return (
        <FormScreen
            title={t('addPlex.pin.title')}
            subtitle={t('addPlex.pin.subtitle', { name: homeUser.name })}
            onBack={onBack}
        >
            <HomePinForm verifyPin={verifyPin} onSignInAgain={onRestart} />
        </FormScreen>
    );
}

function SwitchWithoutPin(props: HomeUserStepProps): ReactNode {
    const { accountToken, homeUser, ...stepProps } = props;
    const { context, onBack, onRestart } = stepProps;
    const [result, retry] = useAsyncResult(
        useCallback(
            () => switchHomeUser(context, accountToken, homeUser.id, null),
            [context, accountToken, homeUser.id],
        ),
    );

    if (result.status === 'loaded') {
        // The user can have set a PIN since the list was loaded.
        return result.value ? (
            <ServerStep {...stepProps} user={result.value} />
        ) : (
            <SwitchWithPin {...props} />
        );
    }
    return (
        <FormScreen title={homeUser.name} onBack={onBack}>
            {result.status === 'failed' ? (
                <AccountErrorState
                    errorKind={result.errorKind}
                    onRetry={retry}
                    onRestart={onRestart}
                />
            ) : (
                <LoadingState text={t('addPlex.signingIn')} />
            )}
        </FormScreen>
    );
}

export function HomeUserStep(props: HomeUserStepProps): ReactNode {
    return props.homeUser.isPinProtected ? (
        <SwitchWithPin {...props} />
    ) : (
        <SwitchWithoutPin {...props} />
    );
}
