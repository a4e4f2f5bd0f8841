import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Text } from '@/components/Text';
import { RELAY_LIMITS } from '@/dj/relayApi';
import { t } from '@/localisation';
import { RADIUS, SPACING } from '@/theme/layout';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';

const Box = styled.View<{ $isFocused: boolean }>`
    padding: ${SPACING.sm}px 14px 10px;
    border-radius: ${RADIUS.xl}px;
    border-width: 1.5px;
    border-color: ${({ theme, $isFocused }) => ($isFocused ? theme.colors.accent : 'transparent')};
    background-color: ${({ theme }) => theme.colors.surface};
`;

const styles = StyleSheet.create({
    // The box's border shows the focus, so the input has no outline of its own.
    input: {
        minHeight: 91,
        padding: 0,
        fontFamily: FONTS.regular,
        fontSize: 19,
        lineHeight: 26,
        letterSpacing: -0.3,
        textAlignVertical: 'top',
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});

interface PromptFieldProps {
    value: string;
    onChangeText(text: string): void;
}

export function PromptField({ value, onChangeText }: PromptFieldProps): ReactNode {
    const { colors, scheme } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const counts = { length: value.length, limit: RELAY_LIMITS.maxPromptLength };

    return (
        <Box $isFocused={isFocused}>
            <TextInput
                aria-label={t('dj.prompt.label')}
                value={value}
                multiline
                maxLength={counts.limit}
                placeholder={t('dj.prompt.placeholder')}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.accent}
                keyboardAppearance={scheme}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, { color: colors.textPrimary }]}
            />
            <Text
                aria-label={t('dj.prompt.counterLabel', counts)}
                variant="caption"
                color="textSecondary"
                align="right"
                isTabular
            >
                {t('dj.prompt.counter', counts)}
            </Text>
        </Box>
    );
}
