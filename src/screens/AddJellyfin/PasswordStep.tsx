import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { SPACING } from '@/theme/layout';
import { SignInFields } from './SignInFields';
import type { JellyfinSignIn } from './useJellyfinSignIn';

const Actions = styled.View`
    padding-top: ${SPACING.xl}px;
    gap: 14px;
`;

const Row = styled.View<{ $gap: number }>`
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: ${({ $gap }) => $gap}px;
`;

const Divider = styled.View`
    flex: 1;
    height: 1px;
    background-color: ${({ theme }) => theme.colors.border};
`;

const NoteText = styled(Text)`
    flex-shrink: 1;
`;

function StorageNote(): ReactNode {
    return (
        <Row $gap={6}>
            <Icon icon={KeyRound} size={14} color="textSecondary" />
            <NoteText variant="caption" color="textSecondary">
                {t('addJellyfin.storageNote')}
            </NoteText>
        </Row>
    );
}

interface PasswordStepProps {
    title: string;
    subtitle: string;
    signIn: JellyfinSignIn;
    onBack(): void;
}

export function PasswordStep({ title, subtitle, signIn, onBack }: PasswordStepProps): ReactNode {
    const { pendingMethod, startSignIn } = signIn;

    return (
        <FormScreen title={title} subtitle={subtitle} onBack={onBack} footer={<StorageNote />}>
            <SignInFields signIn={signIn} />
            <Actions>
                <Button
                    label={t('addJellyfin.connect')}
                    isLoading={pendingMethod === 'password'}
                    isDisabled={pendingMethod === 'quickConnect'}
                    onPress={() => startSignIn('password')}
                />
                <Row $gap={SPACING.sm}>
                    <Divider />
                    <Text variant="footnote" color="textSecondary">
                        {t('addJellyfin.or')}
                    </Text>
                    <Divider />
                </Row>
                <Button
                    variant="secondary"
                    icon={MonitorSmartphone}
                    label={t('addJellyfin.useQuickConnect')}
                    isLoading={pendingMethod === 'quickConnect'}
                    isDisabled={pendingMethod === 'password'}
                    onPress={() => startSignIn('quickConnect')}
                />
            </Actions>
        </FormScreen>
    );
}
