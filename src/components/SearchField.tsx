import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
    value: string;
    onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
    const clearButton = (
        <IconButton
            icon={CircleX}
            label={t('common.clearText')}
            variant="plain"
            color="textSecondary"
            size={28}
            iconSize={18}
            onPress={() => props.onChangeText('')}
        />
    );

    return (
        <TextField
            isLabelHidden
            role="searchbox"
            icon={Search}
            height={MIN_TOUCH_SIZE}
            placeholder={props.label}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={props.value !== '' && clearButton}
            {...props}
        />
    );
}
