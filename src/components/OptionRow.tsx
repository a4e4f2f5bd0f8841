import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SPACING } from '@/theme/layout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Row = styled(Touchable)`
    min-height: 64px;
    padding: ${SPACING.sm}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Lines = styled.View`
    flex: 1;
`;

interface OptionRowProps {
    icon: LucideIcon;
    title: string;
    subtitle: string;
    onPress(): void;
}

/** A prominent choice that leads to another screen. */
export function OptionRow({ icon, title, subtitle, onPress }: OptionRowProps): ReactNode {
    return (
        <Row
            feedback="highlight"
            aria-label={title}
            accessibilityHint={subtitle}
            onPress={() => onPress()}
        >
            <IconTile icon={icon} size={40} background="background" />
            <Lines>
                <Text variant="headline" color="accent">
                    {title}
                </Text>
                <Text variant="footnote" color="textSecondary">
                    {subtitle}
                </Text>
            </Lines>
            <Icon icon={ChevronRight} size={18} color="accent" />
        </Row>
    );
}
