import type { ReactNode } from 'react';

export function NowPlayingScreen(): ReactNode {
    return null;
}
