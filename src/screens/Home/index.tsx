import { useScrollToTop } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { t } from '@/localisation';
import { selectContinueWatching } from '@/media-servers/listRules';
import { continueWatchingQuery, nextUpQuery } from '@/store/api/home';
import { librariesQuery } from '@/store/api/library';
import { refetchServerQueries } from '@/store/api/refetchServerQueries';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useAppDispatch } from '@/store/hooks';
import { useActiveServer, useIsOnline } from '../shared/servers/ActiveServerContext';
import { QueryErrorBanner } from '../shared/servers/QueryErrorBanner';
import { QueryErrorState } from '../shared/servers/QueryErrorState';
import { ServerStatusBanner } from '../shared/servers/ServerStatusBanner';
import { useItemMenu } from '../shared/video-items/useItemMenu';
import { usePendingProgress } from '../shared/video-items/usePendingProgress';
import { VideoItemMenu } from '../shared/video-items/VideoItemMenu';
import { CardRow } from './CardRow';
import { getWideArtworkPath } from './ContinueWatchingCard';
import { ContinueWatchingRow } from './ContinueWatchingRow';
import { HomeActions } from './HomeActions';
import { RecentlyAddedRow } from './RecentlyAddedRow';
import { RowSkeleton } from './RowSkeleton';
import { sectionStyles } from './Section';

const GLOW_HEIGHT = 400;

export function HomeScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const server = useActiveServer();
    const isOnline = useIsOnline();
    const libraries = useServerQuery(librariesQuery, undefined);
    const continueWatching = useServerQuery(continueWatchingQuery, undefined);
    const nextUp = useServerQuery(nextUpQuery, undefined);
    const applyPendingProgress = usePendingProgress();
    const menu = useItemMenu();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const scrollViewRef = useRef<ScrollView>(null);
    useScrollToTop(scrollViewRef);

    const errorKind = libraries.errorKind ?? continueWatching.errorKind ?? nextUp.errorKind;
    const itemsInProgress = selectContinueWatching(
        (continueWatching.data ?? []).map(applyPendingProgress),
    );
    const latestItem = itemsInProgress[0];
    const hasBanner = !isOnline || errorKind !== null;
    // A banner's accent text has too little contrast on a glow.
    const glowPath = latestItem && !hasBanner ? getWideArtworkPath(latestItem) : null;

    function refetchAll(): Promise<void> {
        return dispatch(refetchServerQueries(server.id));
    }

    async function handleRefresh(): Promise<void> {
        setIsRefreshing(true);
        await refetchAll();
        setIsRefreshing(false);
    }

    function renderContent(): ReactNode {
        if (libraries.errorKind && !libraries.data && !latestItem) {
            return <QueryErrorState errorKind={libraries.errorKind} onRetry={refetchAll} />;
        }
        if (libraries.data?.length === 0) {
            return (
                <EmptyState
                    icon={LibraryBig}
                    title={t('home.noLibraries.title')}
                    message={t('home.noLibraries.message', { server: server.name })}
                    secondaryAction={{
                        label: t('home.noLibraries.refresh'),
                        isLoading: libraries.isFetching,
                        onPress: refetchAll,
                    }}
                />
            );
        }
        return (
            <>
                <ServerStatusBanner style={sectionStyles.banner} />
                <QueryErrorBanner
                    errorKind={errorKind}
                    onRetry={refetchAll}
                    style={sectionStyles.banner}
                />
                {continueWatching.isLoading && <RowSkeleton type="wide" />}
                {continueWatching.data && (
                    <ContinueWatchingRow items={itemsInProgress} onOpenMenu={menu.open} />
                )}
                {nextUp.isLoading && <RowSkeleton type="episode" />}
                <CardRow
                    title={t('home.nextUp')}
                    items={nextUp.data ?? []}
                    onOpenMenu={menu.open}
                />
                {libraries.isLoading && <RowSkeleton type="movie" />}
                {libraries.data?.map(library => (
                    <RecentlyAddedRow
                        key={library.id}
                        library={library}
                        isErrorHidden={hasBanner}
                        onOpenMenu={menu.open}
                    />
                ))}
            </>
        );
    }

    return (
        <Screen
            header={
                <LargeTitleBar
                    title={t('home.title')}
                    actions={<HomeActions hasGlow={glowPath !== null} />}
                />
            }
            background={<BlurredArtwork path={glowPath} height={GLOW_HEIGHT} />}
        >
            <ScreenScrollView
                ref={scrollViewRef}
                testID="home"
                isRefreshing={isRefreshing}
                onRefresh={handleRefresh}
            >
                {renderContent()}
            </ScreenScrollView>
            <VideoItemMenu menu={menu} />
        </Screen>
    );
}
