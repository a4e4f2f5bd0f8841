import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button, type ButtonAction } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Card } from './Card';

const Container = styled(Card)`
    width: auto;
    margin-top: ${SPACING.xs}px;
    padding: 0 ${SPACING.xxs}px 0 ${SPACING.md}px;
    align-self: center;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Message = styled(Text)`
    flex-shrink: 1;
`;

interface NoticeProps {
    message: string;
    action?: ButtonAction;
    dismissLabel: string;
    onDismiss(): void;
}

/** A problem that does not stop playback. */
export function Notice({ message, action, dismissLabel, onDismiss }: NoticeProps): ReactNode {
    useAnnouncement(message);

    return (
        <Container>
            <Icon icon={CircleAlert} color="warning" />
            <Message role="alert" aria-live="polite" variant="label">
                {message}
            </Message>
            {action && <Button variant="text" size="small" {...action} />}
            <IconButton
                icon={X}
                label={dismissLabel}
                variant="plain"
                size={MIN_TOUCH_SIZE}
                iconSize={18}
                onPress={onDismiss}
            />
        </Container>
    );
}
