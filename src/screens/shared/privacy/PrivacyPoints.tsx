import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

const Card = styled.View`
    padding: ${SPACING.md}px;
    gap: ${SPACING.lg}px;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Point = styled.View`
    flex-direction: row;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    flex: 1;
`;

export interface PrivacyPoint {
    icon: LucideIcon;
    color: ColorName;
    title: string;
    text: string;
}

export function PrivacyPoints({ points }: { points: PrivacyPoint[] }): ReactNode {
    return (
        <Card>
            {points.map(({ icon, color, title, text }) => (
                <Point key={title} accessible>
                    <Icon icon={icon} color={color} />
                    <Lines>
                        <Text weight="semiBold">{title}</Text>
                        <Text variant="label" weight="regular" color="textSecondary">
                            {text}
                        </Text>
                    </Lines>
                </Point>
            ))}
        </Card>
    );
}
