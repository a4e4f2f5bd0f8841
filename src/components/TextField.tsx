import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import {
    StyleSheet,
    TextInput,
    type StyleProp,
    type TextInputProps,
    type ViewStyle,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { RADIUS, SPACING } from '@/theme/layout';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

const Container = styled.View`
    gap: ${SPACING.xs}px;
`;

const Label = styled(Text)`
    padding: 0 ${SPACING.xxs}px;
`;

const Box = styled.View<{ $height: number; $borderColor: string }>`
    min-height: ${({ $height }) => $height}px;
    padding: 0 ${SPACING.sm}px;
    flex-direction: row;
    align-items: center;
    gap: 10px;
    border-radius: ${RADIUS.lg}px;
    border-width: 1.5px;
    border-color: ${({ $borderColor }) => $borderColor};
    background-color: ${({ theme }) => theme.colors.surface};
`;

const styles = StyleSheet.create({
    // The box's border shows the focus, so the input has no outline of its own.
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingVertical: SPACING.xs,
        paddingHorizontal: 0,
        fontFamily: FONTS.regular,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    isLabelHidden?: boolean;
    icon?: LucideIcon;
    error?: string | null;
    errorHint?: string | null;
    /** Marks the field without a message, when the message is under another field. */
    isInvalid?: boolean;
    isSecure?: boolean;
    trailing?: ReactNode;
    height?: number;
    ref?: Ref<TextInput>;
    style?: StyleProp<ViewStyle>;
}

export function TextField({
    label,
    isLabelHidden = false,
    icon,
    error,
    errorHint,
    isInvalid = false,
    isSecure = false,
    trailing,
    height = 50,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactNode {
    const { colors, scheme } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const validBorderColor = isFocused ? colors.accent : 'transparent';

    return (
        <Container style={style}>
            {!isLabelHidden && (
                <Label aria-hidden variant="footnote" weight="medium" color="textSecondary">
                    {label}
                </Label>
            )}
            <Box
                $height={height}
                $borderColor={isInvalid || error ? colors.danger : validBorderColor}
            >
                {icon && <Icon icon={icon} size={18} color="textSecondary" />}
                <TextInput
                    aria-label={label}
                    secureTextEntry={isSecure && !isRevealed}
                    placeholderTextColor={colors.textSecondary}
                    selectionColor={colors.accent}
                    keyboardAppearance={scheme}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    onFocus={event => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, { color: colors.textPrimary }]}
                    {...inputProps}
                />
                {trailing}
                {isSecure && (
                    <IconButton
                        icon={isRevealed ? EyeOff : Eye}
                        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
                        variant="plain"
                        color="textSecondary"
                        size={28}
                        iconSize={18}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
            </Box>
            {error ? <InlineError message={error} hint={errorHint} /> : null}
        </Container>
    );
}
