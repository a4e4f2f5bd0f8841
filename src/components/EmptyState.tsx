import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

const Container = styled.View`
    flex-grow: 1;
    padding: ${SPACING.xl}px ${SPACING.xxl}px;
    align-items: center;
    justify-content: center;
    gap: ${SPACING.lg}px;
`;

const Lines = styled.View<{ $fontScale: number }>`
    max-width: ${({ $fontScale }) => 320 * $fontScale}px;
    gap: 6px;
`;

const Actions = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    justify-content: center;
    gap: ${SPACING.xs}px;
`;

const Action = styled(Button)`
    flex-grow: 1;
    min-width: 112px;
    max-width: 100%;
`;

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    message?: string;
    tone?: 'accent' | 'danger';
    primaryAction?: ButtonAction;
    secondaryAction?: ButtonAction;
    style?: StyleProp<ViewStyle>;
}

export function EmptyState({
    icon,
    title,
    message,
    tone = 'accent',
    primaryAction,
    secondaryAction,
    style,
}: EmptyStateProps): ReactNode {
    const fontScale = useFontScale();

    return (
        <Container style={style}>
            <IconTile icon={icon} size={72} color={tone} background={`${tone}Subtle`} />
            <Lines $fontScale={fontScale}>
                <Text role="heading" variant="sectionTitle" align="center">
                    {title}
                </Text>
                {message ? (
                    <Text color="textSecondary" align="center">
                        {message}
                    </Text>
                ) : null}
            </Lines>
            {(primaryAction ?? secondaryAction) && (
                <Actions>
                    {primaryAction && <Action {...primaryAction} />}
                    {secondaryAction && <Action variant="secondary" {...secondaryAction} />}
                </Actions>
            )}
        </Container>
    );
}
