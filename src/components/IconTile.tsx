import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';

const Tile = styled.View<{ $size: number; $background: ColorName }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    border-radius: ${({ $size }) => Math.round($size * 0.28)}px;
    align-items: center;
    justify-content: center;
    background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

interface IconTileProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    background?: ColorName;
}

export function IconTile({
    icon,
    size = 44,
    color = 'accent',
    background = 'accentSubtle',
}: IconTileProps): ReactNode {
    return (
        <Tile $size={size} $background={background}>
            <Icon icon={icon} size={Math.round(size * 0.45)} color={color} />
        </Tile>
    );
}
