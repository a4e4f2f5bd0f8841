import type { ReactNode } from 'react';

export function AddPlexScreen(): ReactNode {
    return null;
}
