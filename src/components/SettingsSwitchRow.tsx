import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { SettingsRow } from './SettingsRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SettingsSwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: LucideIcon;
    value: boolean;
    onValueChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SettingsSwitchRow({
    value,
    onValueChange,
    ...props
}: SettingsSwitchRowProps): ReactNode {
    return (
        <SettingsRow
            role="switch"
            aria-checked={value}
            trailing={<SwitchIndicator isOn={value} />}
            onPress={() => onValueChange(!value)}
            {...props}
        />
    );
}
