import { createContext } from 'react';
import { useRequiredContext } from '@/utility/useRequiredContext';
import type { PlatformServices } from './PlatformServices';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
    return useRequiredContext(PlatformContext, 'PlatformContext');
}
