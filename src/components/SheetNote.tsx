import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Text } from './Text';

const Note = styled(Text)`
    padding: ${SPACING.xs}px ${SCREEN_MARGIN}px;
`;

export function SheetNote({ children }: { children: ReactNode }): ReactNode {
    return (
        <Note variant="footnote" color="textSecondary">
            {children}
        </Note>
    );
}
