import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface SheetMenuRowProps {
    icon: LucideIcon;
    label: string;
    value?: string | null;
    isDestructive?: boolean;
    isDisabled?: boolean;
    onPress(): void;
}

export function SheetMenuRow({
    icon,
    label,
    value,
    isDestructive = false,
    isDisabled = false,
    onPress,
}: SheetMenuRowProps): ReactNode {
    const enabledIconColor = isDestructive ? 'danger' : 'accent';

    return (
        <ListRow
            title={label}
            titleColor={isDestructive ? 'danger' : undefined}
            minHeight={52}
            leading={<Icon icon={icon} color={isDisabled ? 'iconMuted' : enabledIconColor} />}
            trailing={value ? <Text color="textSecondary">{value}</Text> : null}
            isDisabled={isDisabled}
            onPress={onPress}
        />
    );
}
