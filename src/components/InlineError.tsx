import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const Row = styled.View`
    flex-direction: row;
    gap: 6px;
    padding: 0 ${SPACING.xxs}px;
`;

const IconCell = styled.View`
    padding-top: 2px;
`;

const Lines = styled.View`
    flex-shrink: 1;
    gap: 2px;
`;

interface InlineErrorProps {
    message: string;
    hint?: string | null;
    style?: StyleProp<ViewStyle>;
}

export function InlineError({ message, hint, style }: InlineErrorProps): ReactNode {
    useAnnouncement(message);

    return (
        <Row accessible role="alert" aria-live="polite" style={style}>
            <IconCell>
                <Icon icon={CircleAlert} size={16} color="danger" />
            </IconCell>
            <Lines>
                <Text variant="label" color="danger">
                    {message}
                </Text>
                {hint ? (
                    <Text variant="footnote" color="textSecondary">
                        {hint}
                    </Text>
                ) : null}
            </Lines>
        </Row>
    );
}
