import type { ReactNode } from 'react';
import { djOverviewQuery } from '@/store/api/dj';
import { useServerQuery } from '@/store/api/useServerQuery';
import { selectDjEntry } from '@/store/dj';
import { useAppSelector } from '@/store/hooks';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { BuildFlow } from './BuildFlow';
import { ConsentStep } from './ConsentStep';
import { NoMusicStep } from './NoMusicStep';
import { createSuggestions, getFanCoverPaths } from './suggestions';

export function DjScreen(): ReactNode {
    const serverId = useActiveServer().id;
    const entry = useAppSelector(state => selectDjEntry(state, serverId));
    // Every step works without the overview, so its failure shows no error: a build reports its own.
    const overview = useServerQuery(djOverviewQuery, undefined);
    const suggestions = createSuggestions(overview.data?.covers ?? []);

    if (!entry) {
        return <ConsentStep coverPaths={getFanCoverPaths(suggestions)} />;
    }
    if (overview.data?.hasTracks === false) {
        return <NoMusicStep isRefreshing={overview.isFetching} onRefresh={overview.refetch} />;
    }
    return <BuildFlow entry={entry} suggestions={suggestions} />;
}
