import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { OptionRow } from '@/components/OptionRow';
import { t } from '@/localisation';
import { SPACING } from '@/theme/layout';
import type { RootNavigation } from '../../navigation/types';

const Options = styled.View`
    gap: ${SPACING.xs}px;
`;

export function ServerKindOptions(): ReactNode {
    const navigation = useNavigation<RootNavigation>();

    return (
        <Options>
            <OptionRow
                icon={LogIn}
                title={t('onboarding.addPlex.title')}
                subtitle={t('onboarding.addPlex.subtitle')}
                onPress={() => navigation.navigate('AddPlex')}
            />
            <OptionRow
                icon={Server}
                title={t('onboarding.addJellyfin.title')}
                subtitle={t('onboarding.addJellyfin.subtitle')}
                onPress={() => navigation.navigate('AddJellyfin')}
            />
        </Options>
    );
}
