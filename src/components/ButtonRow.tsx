import { Children, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { useIsLargeText } from './useIsLargeText';

const Row = styled.View<{ $isStacked: boolean }>`
    flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
    gap: ${SPACING.xs}px;
`;

const Cell = styled.View<{ $isStacked: boolean }>`
    ${({ $isStacked }) => ($isStacked ? '' : 'flex: 1;')}
`;

interface ButtonRowProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Gives buttons equal widths, and stacks them at large text sizes. */
export function ButtonRow({ children, style }: ButtonRowProps): ReactNode {
    const isStacked = useIsLargeText();

    return (
        <Row $isStacked={isStacked} style={style}>
            {Children.map(children, child => child && <Cell $isStacked={isStacked}>{child}</Cell>)}
        </Row>
    );
}
