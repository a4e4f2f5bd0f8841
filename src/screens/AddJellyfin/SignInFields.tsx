import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useRef, type ReactNode } from 'react';
import { Linking, View, type TextInput } from 'react-native';
import styled from 'styled-components/native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { t } from '@/localisation';
import { SPACING } from '@/theme/layout';
import type { FormError, FormValues } from './signInForm';
import type { JellyfinSignIn } from './useJellyfinSignIn';

const Fields = styled.View`
    gap: ${SPACING.md}px;
`;

function ServerFoundMark(): ReactNode {
    return (
        <View accessible role="img" aria-label={t('addJellyfin.serverFound')}>
            <Icon icon={CircleCheck} size={18} color="success" />
        </View>
    );
}

function LocalNetworkBanner(): ReactNode {
    return (
        <Banner
            title={t('addJellyfin.localNetwork.title')}
            message={t('addJellyfin.localNetwork.message')}
            action={{
                label: t('addJellyfin.localNetwork.openSettings'),
                onPress: () => void Linking.openSettings(),
            }}
        />
    );
}

export function SignInFields({ signIn }: { signIn: JellyfinSignIn }): ReactNode {
    const { values, error, setValue, startSignIn } = signIn;
    const usernameRef = useRef<TextInput>(null);
    const passwordRef = useRef<TextInput>(null);

    function getFieldProps(name: keyof FormValues, errorField: FormError['field']): TextFieldProps {
        const fieldError = error?.field === errorField ? error : null;
        return {
            label: t(`addJellyfin.${name}`),
            value: values[name],
            onChangeText: text => setValue(name, text),
            error: fieldError?.message,
            errorHint: fieldError?.hint,
            autoCapitalize: 'none',
            autoCorrect: false,
            returnKeyType: 'next',
            submitBehavior: 'submit',
        };
    }

    return (
        <Fields>
            <TextField
                {...getFieldProps('address', 'address')}
                icon={Globe}
                placeholder={t('addJellyfin.addressPlaceholder')}
                inputMode="url"
                textContentType="URL"
                importantForAutofill="no"
                trailing={signIn.isServerFound && <ServerFoundMark />}
                onSubmitEditing={() => usernameRef.current?.focus()}
            />
            {signIn.mayLackPermission && <LocalNetworkBanner />}
            <TextField
                {...getFieldProps('username', 'username')}
                ref={usernameRef}
                icon={UserRound}
                isInvalid={error?.field === 'credentials'}
                autoComplete="username"
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <TextField
                {...getFieldProps('password', 'credentials')}
                ref={passwordRef}
                icon={Lock}
                isSecure
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={() => startSignIn('password')}
            />
            {error?.field === 'form' && <InlineError message={error.message} hint={error.hint} />}
        </Fields>
    );
}
