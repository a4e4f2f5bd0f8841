import type { ReactNode } from 'react';

export function DjScreen(): ReactNode {
    return null;
}
