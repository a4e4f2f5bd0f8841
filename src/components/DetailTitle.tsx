import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ImagePath } from '@/domain/items';
import { ServerImage } from './ServerImage';
import { Text } from './Text';

const MAX_DISPLAY_LENGTH = 28;
const LOGO_WIDTH = 240;

const LogoFrame = styled.View`
    width: ${LOGO_WIDTH}px;
    height: 88px;
    justify-content: flex-end;
`;

interface DetailTitleProps {
    title: string;
    logoPath: ImagePath | null;
}

/** The server's logo artwork, or the title as text when there is none or it fails to load. */
export function DetailTitle({ title, logoPath }: DetailTitleProps): ReactNode {
    const variant = title.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';

    if (logoPath === null) {
        return (
            <Text role="heading" variant={variant} numberOfLines={3}>
                {title}
            </Text>
        );
    }

    return (
        <LogoFrame accessible role="heading" aria-label={title}>
            <ServerImage
                path={logoPath}
                width={LOGO_WIDTH}
                resizeMode="contain"
                fallback={
                    <Text variant={variant} numberOfLines={2}>
                        {title}
                    </Text>
                }
            />
        </LogoFrame>
    );
}
