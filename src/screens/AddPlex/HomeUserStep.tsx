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
    signedInUser: SignedInUser;
    homeUser: PlexUser;
}

/** Exchanges the token that approved the sign-in for the selected user's own, with a PIN if needed. */
export function HomeUserStep({
    signedInUser,
    homeUser,
    ...stepProps
}: HomeUserStepProps): ReactNode {
    const { context, onBack, onRestart } = stepProps;
    const [verifiedUser, setVerifiedUser] = useState<SignedInUser | null>(null);
    const switchUser = useCallback(
        (pin: string | null) =>
            switchHomeUser(context, signedInUser.accountToken, homeUser.id, pin),
        [context, signedInUser, homeUser],
    );
    const [result, retry] = useAsyncResult(
        useCallback(
            async () => (homeUser.isPinProtected ? null : switchUser(null)),
            [homeUser, switchUser],
        ),
    );

    async function verifyPin(pin: string): Promise<boolean> {
        const user = await switchUser(pin);
        setVerifiedUser(user);
        return user !== null;
    }

    if (result.status !== 'loaded') {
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

    const user = result.value ?? verifiedUser;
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
