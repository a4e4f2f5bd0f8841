import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { getHitSlop, RADIUS, SPACING } from '@/theme/layout';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Appearance {
    background: ColorName | null;
    foreground: ColorName;
    feedback: TouchableProps['feedback'];
}

const APPEARANCES = {
    primary: { background: 'accent', foreground: 'onAccent', feedback: 'dim' },
    secondary: { background: 'surface', foreground: 'accent', feedback: 'highlight' },
    neutral: { background: 'surface', foreground: 'textPrimary', feedback: 'highlight' },
    text: { background: null, foreground: 'accent', feedback: 'highlight' },
    destructive: { background: 'dangerSubtle', foreground: 'danger', feedback: 'opacity' },
} satisfies Record<string, Appearance>;

const SIZES = {
    regular: { height: 50, padding: SPACING.md, radius: RADIUS.lg, iconSize: 18, text: 'headline' },
    small: { height: 36, padding: SPACING.sm, radius: RADIUS.md, iconSize: 16, text: 'label' },
} as const;

/** A button that another component draws, such as a banner's. */
export interface ButtonAction {
    label: string;
    onPress(): void;
    icon?: LucideIcon;
    isLoading?: boolean;
}

interface ButtonProps extends ButtonAction {
    variant?: keyof typeof APPEARANCES;
    size?: keyof typeof SIZES;
    isIconFilled?: boolean;
    isDisabled?: boolean;
    isOnGlow?: boolean;
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
}

const Container = styled(Touchable)<{ $size: keyof typeof SIZES; $background: ColorName | null }>`
    min-height: ${({ $size }) => SIZES[$size].height}px;
    padding: ${SPACING.xs}px ${({ $size }) => SIZES[$size].padding}px;
    border-radius: ${({ $size }) => SIZES[$size].radius}px;
    justify-content: center;
    background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;

// The label stays in the layout while loading, so that the button keeps its width.
const Content = styled.View<{ $isHidden: boolean }>`
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: ${SPACING.xs}px;
    opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
`;

const Label = styled(Text)`
    flex-shrink: 1;
`;

const SpinnerOverlay = styled.View`
    align-items: center;
    justify-content: center;
`;

function getAppearance({ variant = 'primary', isDisabled, isOnGlow }: ButtonProps): Appearance {
    const appearance: Appearance = isDisabled
        ? {
              background: variant === 'text' ? null : 'surface',
              foreground: 'textSecondary',
              feedback: 'none',
          }
        : APPEARANCES[variant];
    return isOnGlow && appearance.background === 'surface'
        ? { ...appearance, background: 'surfaceOnArtwork' }
        : appearance;
}

export function Button(props: ButtonProps): ReactNode {
    const { label, icon, size = 'regular', isLoading = false, isDisabled = false } = props;
    const { background, foreground, feedback } = getAppearance(props);
    const { height, iconSize, text } = SIZES[size];

    return (
        <Container
            $size={size}
            $background={background}
            feedback={feedback}
            aria-label={props['aria-label'] ?? label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            hitSlop={getHitSlop(height)}
            onPress={() => props.onPress()}
            style={props.style}
        >
            <Content $isHidden={isLoading}>
                {icon && (
                    <InlineIcon
                        icon={icon}
                        size={iconSize}
                        color={foreground}
                        isFilled={props.isIconFilled}
                    />
                )}
                <Label variant={text} weight="semiBold" color={foreground} align="center">
                    {label}
                </Label>
            </Content>
            {isLoading && (
                <SpinnerOverlay aria-hidden style={StyleSheet.absoluteFill}>
                    <Spinner color={foreground} />
                </SpinnerOverlay>
            )}
        </Container>
    );
}
