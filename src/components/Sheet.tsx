import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { IconButton } from './IconButton';
import { ModalLayer, type ModalControlProps } from './ModalLayer';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { useReduceMotion } from './useReduceMotion';

const Header = styled.View`
    padding: ${SPACING.xxs}px ${SPACING.md}px 10px ${SCREEN_MARGIN}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Titles = styled.View`
    flex: 1;
`;

const Content = styled.ScrollView`
    flex-grow: 0;
    flex-shrink: 1;
`;

const Footer = styled.View`
    padding: ${SPACING.sm}px ${SCREEN_MARGIN}px ${SPACING.xs}px;
`;

interface SheetProps extends ModalControlProps {
    title: string;
    subtitle?: string | null;
    /** Replaces the title and subtitle; `title` still names the sheet for screen readers. */
    header?: ReactNode;
    /** Stays below the scrolling content. */
    footer?: ReactNode;
    children: ReactNode;
}

export function Sheet({
    title,
    subtitle,
    header,
    footer,
    children,
    ...modalProps
}: SheetProps): ReactNode {
    const isMotionReduced = useReduceMotion();
    const { isVisible, onClose } = modalProps;

    const headerRow = (
        <Header>
            <Titles>
                {header ?? (
                    <>
                        <Text role="heading" variant="sectionTitle" numberOfLines={2}>
                            {title}
                        </Text>
                        {subtitle ? (
                            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                                {subtitle}
                            </Text>
                        ) : null}
                    </>
                )}
            </Titles>
            <IconButton icon={X} label={t('common.close')} iconSize={18} onPress={onClose} />
        </Header>
    );

    return (
        <ModalLayer hasFade={isMotionReduced} {...modalProps}>
            <SheetPanel isVisible={isVisible} label={title} header={headerRow} onClose={onClose}>
                <Content alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                    {children}
                </Content>
                {footer ? <Footer>{footer}</Footer> : null}
            </SheetPanel>
        </ModalLayer>
    );
}
