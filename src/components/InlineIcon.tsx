import type { ReactNode } from 'react';
import { DEFAULT_ICON_SIZE, Icon, type IconProps } from './Icon';
import { useFontScale } from './useFontScale';

/** Less than the text's limit, which leaves the width to the text. */
const MAX_ICON_SCALE = 1.5;

/** An icon beside text, which grows with the system's text size. */
export function InlineIcon({ size = DEFAULT_ICON_SIZE, ...props }: IconProps): ReactNode {
    const scale = Math.min(useFontScale(), MAX_ICON_SCALE);

    return <Icon size={Math.round(size * scale)} {...props} />;
}
