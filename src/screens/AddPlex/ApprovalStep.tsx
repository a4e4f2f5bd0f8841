import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { t } from '@/localisation';
import { getSignInPageUrl } from '@/media-servers/plex/account/pins';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { SignInCode } from '../shared/sign-in/SignInCode';
import { AccountErrorState } from './AccountErrorState';
import { BrowserSignIn } from './BrowserSignIn';
import { ExpiryCountdown } from './ExpiryCountdown';
import { LoadingState } from './LoadingState';
import { usePinApproval, type PinState } from './usePinApproval';

interface CodeProps {
    state: PinState;
    onRenew(): void;
}

function CodeContent({ state, onRenew }: CodeProps): ReactNode {
    if (state.status === 'creating') {
        return <LoadingState text={t('addPlex.code.creating')} />;
    }
    if (state.status === 'failed') {
        return (
            <AccountErrorState errorKind={state.errorKind} onRetry={onRenew} onRestart={onRenew} />
        );
    }
    const steps = [
        t('addPlex.code.openLink'),
        t('addPlex.code.signIn'),
        t('addPlex.code.enterCode'),
    ];
    return (
        <SignInCode code={state.pin.code} isExpired={state.status === 'expired'} steps={steps} />
    );
}

interface ApprovalStepProps {
    context: AccountContext;
    title: string;
    onApproved(accountToken: string): void;
    onBack(): void;
}

/** The browser sign-in, over the code screen that it falls back to. */
export function ApprovalStep({ context, title, onApproved, onBack }: ApprovalStepProps): ReactNode {
    const { method, state, startAttempt } = usePinApproval(context, onApproved);
    const isInBrowser = method === 'browser';
    const codeState: PinState = isInBrowser ? { status: 'creating' } : state;
    const pageUrl =
        isInBrowser && state.status === 'waiting' ? getSignInPageUrl(context, state.pin) : null;
    const requestCode = (): void => startAttempt('code');

    const footer = (
        <>
            {codeState.status === 'waiting' && (
                <ExpiryCountdown expiresAt={codeState.pin.expiresAt} />
            )}
            {codeState.status === 'expired' && (
                <Button label={t('addPlex.code.renew')} onPress={requestCode} />
            )}
            <Button
                variant="secondary"
                label={t('addPlex.code.useBrowser')}
                onPress={() => startAttempt('browser')}
            />
        </>
    );

    return (
        <>
            <FormScreen
                title={title}
                subtitle={codeState.status === 'failed' ? undefined : t('addPlex.code.subtitle')}
                onBack={onBack}
                footer={footer}
                isFooterPinned
            >
                <CodeContent state={codeState} onRenew={requestCode} />
            </FormScreen>
            <BrowserSignIn isVisible={isInBrowser} url={pageUrl} onClose={requestCode} />
        </>
    );
}
