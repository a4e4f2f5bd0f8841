import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { getHitSlop, RADIUS } from '@/theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
    surface: { background: 'surface', foreground: 'textPrimary' },
    glow: { background: 'surfaceOnArtwork', foreground: 'textPrimary' },
    artwork: { background: 'overlayControl', foreground: 'onArtwork' },
    plain: { background: null, foreground: 'textPrimary' },
    selected: { background: 'accentSubtle', foreground: 'accent' },
} as const;

export type IconButtonVariant = keyof typeof APPEARANCES;

const Circle = styled(Touchable)<{ $size: number; $background: ColorName | null }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    border-radius: ${RADIUS.full}px;
    align-items: center;
    justify-content: center;
    opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
    background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;

interface IconButtonProps {
    icon: LucideIcon;
    /** Read by screen readers. */
    label: string;
    onPress(): void;
    variant?: IconButtonVariant;
    size?: number;
    iconSize?: number;
    color?: ColorName;
    isFilled?: boolean;
    isDisabled?: boolean;
    isSelected?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'surface',
    size = 36,
    iconSize = 20,
    color,
    isFilled,
    isDisabled,
    isSelected,
    style,
}: IconButtonProps): ReactNode {
    const { background, foreground } = APPEARANCES[variant];

    return (
        <Circle
            $size={size}
            $background={background}
            aria-label={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            hitSlop={getHitSlop(size)}
            onPress={() => onPress()}
            style={style}
        >
            <Icon icon={icon} size={iconSize} color={color ?? foreground} isFilled={isFilled} />
        </Circle>
    );
}
