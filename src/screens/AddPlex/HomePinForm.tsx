import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { CodeDisplay } from '@/components/CodeDisplay';
import { InlineError } from '@/components/InlineError';
import { t } from '@/localisation';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { HOME_PIN_LENGTH } from '@/media-servers/plex/account/users';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { WaitingLine } from '../shared/sign-in/WaitingLine';
import { getAccountErrorMessage } from './getAccountErrorMessage';

// It covers the cells, so that a tap on them opens the keypad. iOS ignores touches below 1% opacity.
const TransparentInput = styled.TextInput`
    opacity: 0.02;
    color: transparent;
`;

const Status = styled.View`
    min-height: ${MIN_TOUCH_SIZE}px;
    margin-top: ${SPACING.sm}px;
    align-items: center;
    justify-content: center;
    gap: ${SPACING.sm}px;
`;

type Failure = 'wrongPin' | MediaServerErrorKind;

interface HomePinFormProps {
    /** Resolves with whether the PIN is right. */
    verifyPin(pin: string): Promise<boolean>;
    onSignInAgain(): void;
}

/** Four masked cells that submit with the last digit. */
export function HomePinForm({ verifyPin, onSignInAgain }: HomePinFormProps): ReactNode {
    const [pin, setPin] = useState('');
    const [failure, setFailure] = useState<Failure | null>(null);
    const isChecking = pin.length === HOME_PIN_LENGTH;

    async function submitPin(digits: string): Promise<void> {
        const result = await verifyPin(digits).then(
            isCorrect => (isCorrect ? null : 'wrongPin'),
            getErrorKind,
        );
        if (result !== null) {
            setFailure(result);
            setPin('');
        }
    }

    function handleChangeText(text: string): void {
        if (isChecking) {
            return;
        }
        const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, HOME_PIN_LENGTH);
        setPin(digits);
        setFailure(null);
        if (digits.length === HOME_PIN_LENGTH) {
            void submitPin(digits);
        }
    }

    return (
        <>
            <View>
                <CodeDisplay code={pin} length={HOME_PIN_LENGTH} isMasked />
                <TransparentInput
                    aria-label={t('addPlex.pin.label')}
                    value={pin}
                    onChangeText={handleChangeText}
                    inputMode="numeric"
                    autoComplete="off"
                    autoFocus
                    caretHidden
                    secureTextEntry
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <Status>
                {isChecking && <WaitingLine text={t('addPlex.pin.checking')} />}
                {failure && (
                    <InlineError
                        message={
                            failure === 'wrongPin'
                                ? t('addPlex.pin.wrong')
                                : getAccountErrorMessage(failure)
                        }
                    />
                )}
                {failure === 'unauthorized' && (
                    <Button
                        size="small"
                        variant="secondary"
                        label={t('addPlex.signInAgain')}
                        onPress={onSignInAgain}
                    />
                )}
            </Status>
        </>
    );
}
