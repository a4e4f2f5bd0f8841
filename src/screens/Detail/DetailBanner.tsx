import type { ReactNode } from 'react';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { refetchServerQueries } from '@/store/api/refetchServerQueries';
import { useAppDispatch } from '@/store/hooks';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { QueryErrorBanner } from '../shared/servers/QueryErrorBanner';
import { ServerStatusBanner } from '../shared/servers/ServerStatusBanner';
import { Block } from './Block';

/** Says why the content may be stale: the server's status, or else a failed request. */
export function DetailBanner({ errorKind }: { errorKind: MediaServerErrorKind | null }): ReactNode {
    const dispatch = useAppDispatch();
    const server = useActiveServer();

    if (server.status === 'online' && errorKind === null) {
        return null;
    }

    return (
        <Block>
            <ServerStatusBanner />
            <QueryErrorBanner
                errorKind={errorKind}
                onRetry={() => dispatch(refetchServerQueries(server.id))}
            />
        </Block>
    );
}
