import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ImagePath } from '@/domain/items';
import type { ImageSize } from '@/platform/components';
import { ServerImage } from './ServerImage';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const MAX_DISPLAY_LENGTH = 28;
const MAX_LOGO_WIDTH = 240;
const MAX_LOGO_HEIGHT = 88;

const LogoFrame = styled.View`
    justify-content: flex-end;
`;

interface DetailTitleProps {
    title: string;
    logoPath: ImagePath | null;
}

/** An image view centers its image, so only a frame of the logo's shape aligns it with the text. */
function fitLogo({ width, height }: ImageSize): ImageSize {
    const scale = Math.min(MAX_LOGO_WIDTH / width, MAX_LOGO_HEIGHT / height);
    return { width: width * scale, height: height * scale };
}

/** The server's logo artwork, or the title as text when there is none or it fails to load. */
export function DetailTitle({ title, logoPath }: DetailTitleProps): ReactNode {
    const [logoSize, setLogoSize] = useState({ width: MAX_LOGO_WIDTH, height: MAX_LOGO_HEIGHT });
    const variant = title.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
    const lineCount = useIsLargeText() ? undefined : 3;

    if (logoPath === null) {
        return (
            <Text role="heading" variant={variant} numberOfLines={lineCount}>
                {title}
            </Text>
        );
    }

    return (
        <LogoFrame accessible role="heading" aria-label={title} style={logoSize}>
            <ServerImage
                path={logoPath}
                width={MAX_LOGO_WIDTH}
                onLoad={size => setLogoSize(fitLogo(size))}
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
