import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useFontScale } from './useFontScale';

const Row = styled.View`
    flex-direction: row;
    gap: 6px;
    padding: 0 ${SPACING.xxs}px;
`;

// As high as the message's first line, on which it centers the icon.
const IconCell = styled.View<{ $fontScale: number }>`
    height: ${({ $fontScale }) => TEXT_STYLES.label.lineHeight * $fontScale}px;
    justify-content: center;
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
    const fontScale = useFontScale();
    useAnnouncement(message);

    return (
        <Row accessible role="alert" aria-live="polite" style={style}>
            <IconCell $fontScale={fontScale}>
                <InlineIcon icon={CircleAlert} size={16} color="danger" />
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
