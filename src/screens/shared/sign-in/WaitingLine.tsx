import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

const Row = styled.View`
    min-height: ${MIN_TOUCH_SIZE}px;
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: ${SPACING.xs}px;
`;

const Label = styled(Text)`
    flex-shrink: 1;
`;

export function WaitingLine({ text }: { text: string }): ReactNode {
    return (
        <Row accessible aria-busy aria-label={text}>
            <Spinner size={16} color="accent" />
            <Label variant="footnote" color="textSecondary" isTabular>
                {text}
            </Label>
        </Row>
    );
}
