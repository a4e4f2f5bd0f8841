import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { SPACING } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { useAppServices } from '../shared/AppServicesContext';
import { DJ_PRIVACY_POINTS } from '../shared/privacy/djPrivacyPoints';
import { PrivacyPoints, type PrivacyPoint } from '../shared/privacy/PrivacyPoints';

const GENERAL_POINTS: PrivacyPoint[] = [
    {
        icon: Server,
        color: 'accent',
        title: t('privacy.servers.title'),
        text: t('privacy.servers.text'),
    },
    {
        icon: Lock,
        color: 'success',
        title: t('privacy.device.title'),
        text: t('privacy.device.text'),
    },
    {
        icon: Globe,
        color: 'textSecondary',
        title: t('privacy.plex.title'),
        text: t('privacy.plex.text'),
    },
];

const Heading = styled(Text)`
    margin: ${SPACING.xl}px 0 ${SPACING.sm}px;
`;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
    const { djRelayUrl } = useAppServices().config;

    return (
        <FormScreen
            title={t('privacy.title')}
            subtitle={t('privacy.introduction')}
            onBack={navigation.goBack}
        >
            <PrivacyPoints points={GENERAL_POINTS} />
            {djRelayUrl !== null && (
                <>
                    <Heading role="heading" variant="sectionTitle">
                        {t('privacy.djHeading')}
                    </Heading>
                    <PrivacyPoints points={DJ_PRIVACY_POINTS} />
                </>
            )}
        </FormScreen>
    );
}
