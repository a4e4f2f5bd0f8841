import { createContext } from 'react';
import type { AppServices } from '@/store/startAppServices';
import { useRequiredContext } from '@/utility/useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
    return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
