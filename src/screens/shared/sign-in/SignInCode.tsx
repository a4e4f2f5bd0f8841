import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { CodeDisplay } from '@/components/CodeDisplay';
import { InlineError } from '@/components/InlineError';
import { useToast } from '@/components/ToastContext';
import { t } from '@/localisation';
import { usePlatform } from '@/platform/PlatformContext';
import { SPACING } from '@/theme/layout';
import { SignInSteps } from './SignInSteps';

const Container = styled.View`
    padding-top: ${SPACING.md}px;
`;

// Its height is the button's, so that the steps stay in position when the code expires.
const CodeStatus = styled.View`
    min-height: 50px;
    margin: 6px 0 ${SPACING.xl}px;
    align-items: center;
    justify-content: center;
`;

interface SignInCodeProps {
    code: string;
    isExpired: boolean;
    steps: string[];
}

/** A code to approve on another device, with the steps to follow there. */
export function SignInCode({ code, isExpired, steps }: SignInCodeProps): ReactNode {
    const { copyText } = usePlatform();
    const showToast = useToast();

    function copyCode(): void {
        copyText(code);
        showToast({ message: t('onboarding.code.copied') });
    }

    return (
        <Container>
            <CodeDisplay code={code} isExpired={isExpired} />
            <CodeStatus>
                {isExpired ? (
                    <InlineError message={t('onboarding.code.expired')} />
                ) : (
                    <Button
                        variant="text"
                        icon={Copy}
                        label={t('onboarding.code.copy')}
                        onPress={copyCode}
                    />
                )}
            </CodeStatus>
            <SignInSteps steps={steps} />
        </Container>
    );
}
