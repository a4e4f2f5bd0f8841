import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { RootNavigation, ScreenProps } from '../navigation/types';
import { QueryErrorState } from '../shared/servers/QueryErrorState';
import { DetailSkeleton } from './DetailSkeleton';
import { EpisodeDetail } from './EpisodeDetail';
import { MovieDetail } from './MovieDetail';
import { ShowDetail } from './ShowDetail';
import { useDetail } from './useDetail';

interface ItemDetailViewProps {
    itemId: string;
    initialSeasonId?: string;
}

function ItemDetailView({ itemId, initialSeasonId }: ItemDetailViewProps): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const { data: detail, errorKind, refetch } = useDetail(itemId);

    switch (detail?.item.type) {
        case 'movie':
            return <MovieDetail movie={detail.item} detail={detail} errorKind={errorKind} />;
        case 'episode':
            return <EpisodeDetail episode={detail.item} detail={detail} errorKind={errorKind} />;
        case 'show':
            return (
                <ShowDetail
                    show={detail.item}
                    detail={detail}
                    initialSeasonId={initialSeasonId ?? null}
                    errorKind={errorKind}
                />
            );
        case 'season':
            return <ItemDetailView itemId={detail.item.showId} initialSeasonId={itemId} />;
        default:
            return (
                <Screen header={<NavigationBar onBack={navigation.goBack} />}>
                    <ScreenScrollView isUnderHeader={errorKind === null}>
                        {errorKind ? (
                            <QueryErrorState errorKind={errorKind} onRetry={refetch} />
                        ) : (
                            <DetailSkeleton />
                        )}
                    </ScreenScrollView>
                </Screen>
            );
    }
}

/** A movie, a show or an episode. A season opens its show at that season. */
export function DetailScreen({ route }: ScreenProps<'Detail'>): ReactNode {
    return <ItemDetailView key={route.params.itemId} itemId={route.params.itemId} />;
}
