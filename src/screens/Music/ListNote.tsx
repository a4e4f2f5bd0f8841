import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

const Note = styled(Text)`
    padding: ${SPACING.xxs}px ${SCREEN_MARGIN}px;
`;

export function ListNote({ children }: { children: ReactNode }): ReactNode {
    return (
        <Note variant="footnote" color="textSecondary">
            {children}
        </Note>
    );
}
