import type { ComponentProps, ReactNode } from 'react';
import styled from 'styled-components/native';
import { StatusDot } from '@/components/StatusDot';
import { Text } from '@/components/Text';

const Row = styled.View`
    flex-direction: row;
    align-items: center;
    gap: 6px;
`;

const Label = styled(Text)`
    flex-shrink: 1;
`;

interface ServerStatusLineProps {
    status: ComponentProps<typeof StatusDot>['status'];
    text: string;
}

export function ServerStatusLine({ status, text }: ServerStatusLineProps): ReactNode {
    return (
        <Row>
            <StatusDot status={status} />
            <Label
                variant="footnote"
                color={status === 'unauthorized' ? 'warning' : 'textSecondary'}
            >
                {text}
            </Label>
        </Row>
    );
}
