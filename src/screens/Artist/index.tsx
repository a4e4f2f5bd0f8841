import type { ReactNode } from 'react';

export function ArtistScreen(): ReactNode {
    return null;
}
