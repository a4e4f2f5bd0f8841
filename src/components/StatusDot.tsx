import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { ServerStatus } from '@/domain/server';
import { Spinner } from './Spinner';

const Dot = styled.View`
    width: 8px;
    height: 8px;
    border-radius: 4px;
`;

/** Decorative: the text or label beside it names the status. */
export function StatusDot({ status }: { status: ServerStatus | 'testing' }): ReactNode {
    const { colors } = useTheme();

    if (status === 'testing') {
        return <Spinner size={12} />;
    }

    const fills = {
        online: { backgroundColor: colors.success },
        unauthorized: { backgroundColor: colors.warning },
        offline: { borderWidth: 1.5, borderColor: colors.textSecondary },
    };

    return <Dot style={fills[status]} />;
}
