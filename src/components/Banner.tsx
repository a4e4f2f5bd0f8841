import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS, SPACING } from '@/theme/layout';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const Container = styled.View<{ $isDanger: boolean; $isStacked: boolean }>`
    min-height: 60px;
    padding: 10px ${SPACING.xxs}px 10px 14px;
    flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
    align-items: ${({ $isStacked }) => ($isStacked ? 'stretch' : 'center')};
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme, $isDanger }) => ($isDanger ? theme.colors.dangerSubtle : theme.colors.surface)};
`;

const Message = styled.View`
    flex-grow: 1;
    flex-shrink: 1;
    padding-right: ${SPACING.xxs}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    flex-shrink: 1;
`;

interface BannerProps {
    title: string;
    message?: string;
    icon?: LucideIcon;
    tone?: 'warning' | 'danger';
    action?: ButtonAction;
    style?: StyleProp<ViewStyle>;
}

export function Banner({
    title,
    message,
    icon = CircleAlert,
    tone = 'warning',
    action,
    style,
}: BannerProps): ReactNode {
    const isStacked = useIsLargeText();
    useAnnouncement(title);

    return (
        <Container $isDanger={tone === 'danger'} $isStacked={isStacked} style={style}>
            <Message accessible role="alert" aria-live="polite">
                <Icon icon={icon} color={tone} />
                <Lines>
                    <Text weight="semiBold">{title}</Text>
                    {message ? (
                        <Text variant="footnote" color="textSecondary">
                            {message}
                        </Text>
                    ) : null}
                </Lines>
            </Message>
            {action && <Button variant="text" size="small" {...action} />}
        </Container>
    );
}
