import type { ReactNode } from 'react';

export function DetailScreen(): ReactNode {
    return null;
}
