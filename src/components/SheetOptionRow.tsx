import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useIsLargeText } from './useIsLargeText';

// Reserved in every row, so that trailing badges line up.
const CheckCell = styled.View`
    width: 20px;
`;

const StackedTrailing = styled.View`
    align-self: flex-start;
    margin-top: ${SPACING.xxs}px;
`;

interface SheetOptionRowProps {
    title: string;
    subtitle?: string | null;
    icon?: LucideIcon;
    trailing?: ReactNode;
    isSelected: boolean;
    isDisabled?: boolean;
    onPress(): void;
}

/** One of a sheet's mutually exclusive options. */
export function SheetOptionRow({
    icon,
    trailing,
    isSelected,
    ...props
}: SheetOptionRowProps): ReactNode {
    const isStacked = useIsLargeText();

    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            isActive={isSelected}
            leading={icon && <Icon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} />}
            trailing={
                <>
                    {!isStacked && trailing}
                    <CheckCell>{isSelected && <Icon icon={Check} color="accent" />}</CheckCell>
                </>
            }
            {...props}
        >
            {isStacked && trailing && <StackedTrailing>{trailing}</StackedTrailing>}
        </ListRow>
    );
}
