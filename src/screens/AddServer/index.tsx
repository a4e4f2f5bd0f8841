import type { ReactNode } from 'react';

export function AddServerScreen(): ReactNode {
    return null;
}
