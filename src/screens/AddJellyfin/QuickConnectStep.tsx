import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { InlineError } from '@/components/InlineError';
import { t } from '@/localisation';
import { SPACING } from '@/theme/layout';
import { SignInCode } from '../shared/sign-in/SignInCode';
import { WaitingLine } from '../shared/sign-in/WaitingLine';
import type { JellyfinSignIn, ShownCode } from './useJellyfinSignIn';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

const FooterError = styled(InlineError)`
    padding-bottom: ${SPACING.xs}px;
`;

interface QuickConnectStepProps {
    shownCode: ShownCode;
    signIn: JellyfinSignIn;
}

export function QuickConnectStep({ shownCode, signIn }: QuickConnectStepProps): ReactNode {
    const { error, pendingMethod, startSignIn, closeQuickConnect } = signIn;
    const navigation = useNavigation();

    // The system's Back returns to the form, which holds what was typed.
    usePreventRemove(true, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type)) {
            closeQuickConnect();
        } else {
            navigation.dispatch(action);
        }
    });

    const footer = (
        <>
            {error && error.failure !== 'quickConnectExpired' && (
                <FooterError message={error.message} hint={error.hint} />
            )}
            {shownCode.isExpired ? (
                <Button
                    isLoading={pendingMethod !== null}
                    label={t('addJellyfin.quickConnect.renew')}
                    onPress={() => startSignIn('quickConnect')}
                />
            ) : (
                <WaitingLine text={t('addJellyfin.quickConnect.waiting')} />
            )}
            <Button
                variant="secondary"
                label={t('addJellyfin.quickConnect.usePassword')}
                onPress={closeQuickConnect}
            />
        </>
    );

    return (
        <FormScreen
            title={t('addJellyfin.quickConnect.title')}
            subtitle={t('addJellyfin.quickConnect.subtitle', { serverName: shownCode.serverName })}
            onBack={closeQuickConnect}
            footer={footer}
            isFooterPinned
        >
            <SignInCode
                code={shownCode.code}
                isExpired={shownCode.isExpired}
                steps={[
                    t('addJellyfin.quickConnect.openJellyfin'),
                    t('addJellyfin.quickConnect.openQuickConnect'),
                    t('addJellyfin.quickConnect.enterCode'),
                ]}
            />
        </FormScreen>
    );
}
