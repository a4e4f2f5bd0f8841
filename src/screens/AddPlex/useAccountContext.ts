import { useMemo } from 'react';
import { getClientContext } from '@/AppConfig';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { usePlatform } from '@/platform/PlatformContext';
import { useAppServices } from '../shared/AppServicesContext';

export function useAccountContext(clientId: string): AccountContext {
    const platform = usePlatform();
    const { config } = useAppServices();
    return useMemo(
        () => ({ ...getClientContext(platform, config), clientId }),
        [platform, config, clientId],
    );
}
