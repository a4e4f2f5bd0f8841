import type { ReactNode } from 'react';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import type { ScreenProps } from '../navigation/types';
import { ServerKindOptions } from '../shared/sign-in/ServerKindOptions';

export function AddServerScreen({ navigation }: ScreenProps<'AddServer'>): ReactNode {
    return (
        <FormScreen
            title={t('onboarding.addServer.title')}
            subtitle={t('onboarding.addServer.subtitle')}
            // This is the first screen once the last server is removed.
            onBack={navigation.canGoBack() ? navigation.goBack : undefined}
            footer={
                <Text variant="caption" color="textSecondary" align="center">
                    {t('onboarding.notice')}
                </Text>
            }
        >
            <ServerKindOptions />
        </FormScreen>
    );
}
