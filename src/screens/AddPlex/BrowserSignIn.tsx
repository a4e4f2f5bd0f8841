import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useReduceMotion } from '@/components/useReduceMotion';
import { t } from '@/localisation';
import { isGoogleSignInUrl } from '@/media-servers/plex/account/pins';
import { usePlatform } from '@/platform/PlatformContext';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { LoadingState } from './LoadingState';

const Container = styled.KeyboardAvoidingView`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

const Header = styled.View`
    padding: ${SPACING.xs}px ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Title = styled(Text)`
    flex: 1;
`;

const Page = styled.View`
    flex: 1;
    border-top-width: ${StyleSheet.hairlineWidth}px;
    border-bottom-width: ${StyleSheet.hairlineWidth}px;
    border-color: ${({ theme }) => theme.colors.border};
`;

const LoadingCover = styled.View`
    background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.View`
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    align-self: center;
    padding: ${SPACING.sm}px ${SCREEN_MARGIN}px;
`;

interface SignInPageProps {
    /** Null while the PIN is being created. */
    url: string | null;
    /** The user closed the browser, or the sign-in cannot finish in it. */
    onClose(): void;
}

function SignInPage({ url, onClose }: SignInPageProps): ReactNode {
    const { WebView } = usePlatform();
    const [isLoaded, setIsLoaded] = useState(false);

    function handleNavigation(request: { url: string }): boolean {
        const isAllowed = !isGoogleSignInUrl(request.url);
        if (!isAllowed) {
            onClose();
        }
        return isAllowed;
    }

    return (
        <Page>
            {url !== null && (
                <WebView
                    source={{ uri: url }}
                    style={StyleSheet.absoluteFill}
                    onLoadEnd={() => setIsLoaded(true)}
                    onError={onClose}
                    onShouldStartLoadWithRequest={handleNavigation}
                />
            )}
            {!isLoaded && (
                <LoadingCover style={StyleSheet.absoluteFill}>
                    <LoadingState text={t('addPlex.browser.loading')} />
                </LoadingCover>
            )}
        </Page>
    );
}

/** The page never reports success; its owner closes it when a poll returns the token. */
export function BrowserSignIn({
    isVisible,
    url,
    onClose,
}: SignInPageProps & { isVisible: boolean }): ReactNode {
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReduceMotion();

    return (
        <Modal
            visible={isVisible}
            animationType={isMotionReduced ? 'fade' : 'slide'}
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}
        >
            <Container behavior="padding" onAccessibilityEscape={onClose}>
                <Header style={{ marginTop: insets.top }}>
                    <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                    <Title role="heading" variant="headline" numberOfLines={1}>
                        {t('addPlex.browser.title')}
                    </Title>
                </Header>
                <SignInPage url={url} onClose={onClose} />
                <Footer style={{ marginBottom: insets.bottom }}>
                    <Button
                        variant="secondary"
                        label={t('addPlex.browser.useCode')}
                        onPress={onClose}
                    />
                </Footer>
            </Container>
        </Modal>
    );
}
