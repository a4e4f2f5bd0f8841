import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import { RADIUS } from '@/theme/layout';
import { Text } from './Text';

const MAX_LARGE_CELL_COUNT = 4;
const LARGE_CELL = { width: 80, height: 92, fontSize: 40, radius: RADIUS.xl };
const SMALL_CELL = { width: 48, height: 68, fontSize: 30, radius: RADIUS.lg };

const Row = styled.View`
    flex-direction: row;
    justify-content: center;
    gap: 10px;
`;

const Cell = styled.View`
    flex-shrink: 1;
    align-items: center;
    justify-content: center;
    background-color: ${({ theme }) => theme.colors.surface};
`;

interface CodeDisplayProps {
    code: string;
    /** The number of cells, when `code` is still being typed. */
    length?: number;
    isMasked?: boolean;
    isExpired?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function CodeDisplay({
    code,
    length = code.length,
    isMasked = false,
    isExpired = false,
    style,
}: CodeDisplayProps): ReactNode {
    const { width, height, fontSize, radius } =
        length > MAX_LARGE_CELL_COUNT ? SMALL_CELL : LARGE_CELL;
    const characters = isMasked ? '•'.repeat(code.length) : code;
    // The spaces make a screen reader spell the code.
    const label = isMasked
        ? t('common.enteredDigits', { enteredCount: code.length, length })
        : [...code].join(' ');

    return (
        <Row accessible role="img" aria-label={label} style={style}>
            {Array.from({ length }, (_, index) => (
                <Cell key={index} style={{ width, height, borderRadius: radius }}>
                    <Text
                        weight="bold"
                        color={isExpired ? 'textSecondary' : 'textPrimary'}
                        allowFontScaling={false}
                        style={{ fontSize, lineHeight: fontSize * 1.2 }}
                    >
                        {characters[index]}
                    </Text>
                </Cell>
            ))}
        </Row>
    );
}
