import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useCallback, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Carousel } from '@/components/Carousel';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { VideoItem } from '@/domain/items';
import { t } from '@/localisation';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useOpenItem } from '../navigation/useOpenItem';
import { useIsOffline, useIsOnline } from '../shared/servers/ActiveServerContext';
import { usePlayVideo } from '../shared/video-items/usePlayVideo';
import { useWideCardSize } from './useWideCardSize';
import { ContinueWatchingCard } from './ContinueWatchingCard';
import { Section } from './Section';

const EmptyRow = styled.View`
    min-height: 56px;
    margin: 0 ${SCREEN_MARGIN}px;
    padding: ${SPACING.xs}px ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const EmptyMessage = styled(Text)`
    flex: 1;
`;

interface ContinueWatchingRowProps {
    items: VideoItem[];
    onOpenMenu(item: VideoItem): void;
}

export function ContinueWatchingRow({ items, onOpenMenu }: ContinueWatchingRowProps): ReactNode {
    const isOffline = useIsOffline();
    const isOnline = useIsOnline();
    const { width } = useWideCardSize();
    const openItem = useOpenItem();
    const playVideo = usePlayVideo();
    const resumeItem = useCallback(
        (item: VideoItem) => playVideo({ itemId: item.id }),
        [playVideo],
    );

    return (
        <Section testID="continue-watching">
            <SectionHeader title={t('home.continueWatching')} />
            {items.length === 0 ? (
                <EmptyRow>
                    <Icon icon={CirclePlay} size={22} color="accent" />
                    <EmptyMessage variant="rowTitle" color="textSecondary">
                        {t('home.nothingInProgress')}
                    </EmptyMessage>
                </EmptyRow>
            ) : (
                // The key returns the row to its start when another item becomes the latest.
                <Carousel
                    key={items[0]?.id}
                    items={items}
                    getKey={item => item.id}
                    snapWidth={width}
                    renderItem={item => (
                        <ContinueWatchingCard
                            item={item}
                            isOffline={isOffline}
                            canResume={isOnline}
                            onPress={openItem}
                            onLongPress={onOpenMenu}
                            onResume={resumeItem}
                        />
                    )}
                />
            )}
        </Section>
    );
}
