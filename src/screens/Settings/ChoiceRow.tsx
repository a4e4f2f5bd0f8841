import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import { useSheet } from '@/components/useSheet';

export interface Choice<Value> {
    value: Value;
    label: string;
    description?: string;
}

interface ChoiceRowProps<Value> {
    icon: LucideIcon;
    title: string;
    sheetSubtitle?: string;
    choices: Choice<Value>[];
    value: Value;
    onChange(value: Value): void;
}

/** A settings row that shows its value and opens a sheet of the alternatives. */
export function ChoiceRow<Value>({
    icon,
    title,
    sheetSubtitle,
    choices,
    value,
    onChange,
}: ChoiceRowProps<Value>): ReactNode {
    const sheet = useSheet();

    function selectChoice(choice: Choice<Value>): void {
        onChange(choice.value);
        sheet.close();
    }

    return (
        <>
            <SettingsRow
                icon={icon}
                title={title}
                value={choices.find(choice => choice.value === value)?.label}
                onPress={sheet.open}
            />
            <Sheet {...sheet.props} title={title} subtitle={sheetSubtitle}>
                {choices.map(choice => (
                    <SheetOptionRow
                        key={choice.label}
                        title={choice.label}
                        subtitle={choice.description}
                        isSelected={choice.value === value}
                        onPress={() => selectChoice(choice)}
                    />
                ))}
            </Sheet>
        </>
    );
}
