import type { ReactNode } from 'react';

export function AlbumScreen(): ReactNode {
    return null;
}
