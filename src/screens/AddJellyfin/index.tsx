import type { ReactNode } from 'react';

export function AddJellyfinScreen(): ReactNode {
    return null;
}
