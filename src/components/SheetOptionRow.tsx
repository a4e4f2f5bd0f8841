import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

// Reserved in every row, so that trailing badges line up.
const CheckCell = styled.View`
    width: 20px;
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
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            isActive={isSelected}
            leading={icon && <Icon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} />}
            trailing={
                <>
                    {trailing}
                    <CheckCell>{isSelected && <Icon icon={Check} color="accent" />}</CheckCell>
                </>
            }
            {...props}
        />
    );
}
