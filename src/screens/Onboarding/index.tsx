import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppLogo } from '@/components/AppLogo';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { ServerKindOptions } from '../shared/sign-in/ServerKindOptions';
import { Collage } from './Collage';

const LOGO_SIZE = 72;
const LOGO_OVERLAP = 56;

const styles = StyleSheet.create({
    scrollContent: { flexGrow: 1 },
});

const Container = styled.ScrollView`
    background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled.View<{ $bottomInset: number }>`
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    align-self: center;
    margin-top: -${LOGO_OVERLAP}px;
    padding: 0 ${SCREEN_MARGIN}px ${({ $bottomInset }) => $bottomInset + SPACING.xs}px;
`;

const Introduction = styled.View`
    align-items: center;
    padding-bottom: 28px;
    gap: ${SPACING.md}px;
`;

const Heading = styled.View`
    gap: ${SPACING.sm}px;
`;

const Subtitle = styled(Text)`
    max-width: 320px;
    align-self: center;
`;

const PrivacyLine = styled.View`
    flex-direction: row;
    align-items: center;
    gap: 6px;
`;

const PrivacyText = styled(Text)`
    flex-shrink: 1;
`;

const Notice = styled(Text)`
    max-width: 310px;
    align-self: center;
    padding-top: 18px;
`;

export function OnboardingScreen(): ReactNode {
    const { bottom } = useSafeAreaInsets();

    return (
        <Container contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
            <Collage />
            <Content $bottomInset={Math.max(bottom, SPACING.sm)}>
                <Introduction>
                    <AppLogo size={LOGO_SIZE} />
                    <Heading>
                        <Text role="heading" variant="display" align="center">
                            {t('onboarding.title')}
                        </Text>
                        <Subtitle
                            variant="headline"
                            weight="regular"
                            color="textSecondary"
                            align="center"
                        >
                            {t('onboarding.subtitle')}
                        </Subtitle>
                    </Heading>
                    <PrivacyLine>
                        <Icon icon={ShieldCheck} size={16} color="accent" />
                        <PrivacyText variant="footnote" weight="medium">
                            {t('onboarding.privacy')}
                        </PrivacyText>
                    </PrivacyLine>
                </Introduction>
                <ServerKindOptions />
                <Notice variant="caption" color="textSecondary" align="center">
                    {t('onboarding.notice')}
                </Notice>
            </Content>
        </Container>
    );
}
