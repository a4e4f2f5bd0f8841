import { useMemo, type ReactNode } from 'react';
import { ImageSourceContext, type GetImageSource } from '@/components/ImageSourceContext';
import { selectConnectionType } from '@/store/connections';
import { useAppSelector } from '@/store/hooks';
import { selectActiveServer } from '@/store/servers';
import { useAppServices } from '../AppServicesContext';
import { ActiveServerContext } from './ActiveServerContext';

export function ActiveServerProvider({ children }: { children: ReactNode }): ReactNode {
    const { clients } = useAppServices();
    const server = useAppSelector(selectActiveServer) ?? null;
    const client = server && clients.getClient(server.id);
    const verifiedUrl = useAppSelector(state =>
        server && selectConnectionType(state, server.id) ? server.activeUrl : null,
    );

    const getImageSource = useMemo<GetImageSource | null>(
        () => client && ((path, widthPx) => client.getImageSource(path, widthPx)),
        // eslint-disable-next-line react-hooks/exhaustive-deps -- The client's result depends on verifiedUrl.
        [client, verifiedUrl],
    );

    return (
        <ActiveServerContext value={server}>
            <ImageSourceContext value={getImageSource}>{children}</ImageSourceContext>
        </ActiveServerContext>
    );
}
