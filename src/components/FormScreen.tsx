import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const TITLE_REVEAL_OFFSET = 8;

// Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
const KeyboardSafeArea = styled.KeyboardAvoidingView`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

const Heading = styled.View`
    padding: ${SPACING.xs}px 0 ${SPACING.xl}px;
    gap: 6px;
`;

const Footer = styled.View`
    margin-top: auto;
    padding-top: ${SPACING.xl}px;
    gap: ${SPACING.xs}px;
`;

interface FormScreenProps {
    title: string;
    subtitle?: string;
    onBack?(): void;
    /** At the bottom of the screen, or after the content when that scrolls. */
    footer?: ReactNode;
    /** Keeps the footer in view while the content scrolls, unless large text leaves no room. */
    isFooterPinned?: boolean;
    children: ReactNode;
}

/** A scrolling, width-bounded screen that stays clear of the keyboard. */
export function FormScreen({
    title,
    subtitle,
    onBack,
    footer,
    isFooterPinned = false,
    children,
}: FormScreenProps): ReactNode {
    const isLargeText = useIsLargeText();
    const pinnedFooter = isFooterPinned && !isLargeText ? footer : null;

    return (
        <KeyboardSafeArea behavior="padding">
            <Screen
                footer={pinnedFooter}
                header={
                    <NavigationBar
                        title={title}
                        revealOffset={TITLE_REVEAL_OFFSET}
                        onBack={onBack}
                    />
                }
            >
                <ScreenScrollView isBounded>
                    <Heading>
                        <Text role="heading" variant="largeTitle">
                            {title}
                        </Text>
                        {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
                    </Heading>
                    {children}
                    {footer && !pinnedFooter ? <Footer>{footer}</Footer> : null}
                </ScreenScrollView>
            </Screen>
        </KeyboardSafeArea>
    );
}
