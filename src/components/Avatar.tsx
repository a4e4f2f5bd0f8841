import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ImagePath } from '@/domain/items';
import type { ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { getInitials } from './initials';
import { ServerImage } from './ServerImage';
import { Text } from './Text';

const Circle = styled.View<{ $size: number }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    border-radius: ${RADIUS.full}px;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    background-color: ${({ theme }) => theme.colors.border};
`;

interface AvatarProps {
    name: string;
    size: number;
    photoPath?: ImagePath | null;
    color?: ColorName;
}

/** A person's photo over their initials. */
export function Avatar({ name, size, photoPath, color }: AvatarProps): ReactNode {
    const fontSize = Math.max(Math.round(size * 0.31), 15);

    return (
        <Circle aria-hidden $size={size}>
            <Text
                weight="semiBold"
                color={color}
                allowFontScaling={false}
                style={{ fontSize, lineHeight: fontSize * 1.3 }}
            >
                {getInitials(name)}
            </Text>
            {photoPath ? <ServerImage path={photoPath} width={size} /> : null}
        </Circle>
    );
}
