import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { getHitSlop, RADIUS, SPACING } from '@/theme/layout';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEIGHT = 36;

const Container = styled(Touchable)<{ $background: ColorName }>`
    min-height: ${HEIGHT}px;
    padding: ${SPACING.xxs}px 14px;
    border-radius: ${RADIUS.full}px;
    flex-direction: row;
    flex-shrink: 1;
    align-items: center;
    gap: 6px;
    background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Label = styled(Text)`
    flex-shrink: 1;
`;

interface ChipProps {
    label: string;
    /** Without it the chip is a plain label. */
    onPress?(): void;
    icon?: LucideIcon;
    trailingIcon?: LucideIcon;
    leading?: ReactNode;
    isSelected?: boolean;
    isOnGlow?: boolean;
    isDisabled?: boolean;
    maxFontScale?: number;
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
}

export function Chip({
    label,
    onPress,
    icon,
    trailingIcon,
    leading,
    isSelected,
    isOnGlow,
    isDisabled,
    maxFontScale = MAX_FONT_SCALE,
    ...props
}: ChipProps): ReactNode {
    const restingBackground = isOnGlow ? 'surfaceOnArtwork' : 'surface';
    const enabledColor = isSelected ? 'accent' : 'textPrimary';

    return (
        <Container
            $background={isSelected ? 'accentSubtle' : restingBackground}
            role={onPress ? 'button' : 'none'}
            feedback={onPress ? 'opacity' : 'none'}
            aria-selected={isSelected}
            disabled={isDisabled}
            hitSlop={getHitSlop(HEIGHT)}
            onPress={onPress && (() => onPress())}
            {...props}
        >
            {leading}
            {icon && (
                <InlineIcon icon={icon} size={15} color={isDisabled ? 'iconMuted' : 'accent'} />
            )}
            <Label
                variant="label"
                color={isDisabled ? 'textSecondary' : enabledColor}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
            >
                {label}
            </Label>
            {trailingIcon && (
                <InlineIcon
                    icon={trailingIcon}
                    size={15}
                    color={isSelected ? 'accent' : 'textSecondary'}
                />
            )}
        </Container>
    );
}
