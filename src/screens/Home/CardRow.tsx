import type { ReactNode } from 'react';
import { Carousel } from '@/components/Carousel';
import { MediaCard } from '@/components/MediaCard';
import { SectionHeader } from '@/components/SectionHeader';
import { isVideoItem, type MediaItem } from '@/domain/items';
import { useIsOffline } from '../shared/servers/ActiveServerContext';
import { useOpenCard } from '../shared/useOpenCard';
import { usePendingProgress } from '../shared/video-items/usePendingProgress';
import { Section } from './Section';

interface CardRowProps {
    title: string;
    items: MediaItem[];
    onTitlePress?(): void;
    onOpenMenu(item: MediaItem): void;
}

/** A heading over cards of one shape. It is hidden when there are no items. */
export function CardRow({ title, items, onTitlePress, onOpenMenu }: CardRowProps): ReactNode {
    const isOffline = useIsOffline();
    const openCard = useOpenCard();
    const applyPendingProgress = usePendingProgress();

    if (items.length === 0) {
        return null;
    }

    return (
        <Section>
            <SectionHeader title={title} onPress={onTitlePress} />
            <Carousel
                items={items}
                getKey={item => item.id}
                renderItem={item => (
                    <MediaCard
                        item={applyPendingProgress(item)}
                        isOffline={isOffline}
                        onPress={openCard}
                        onLongPress={isVideoItem(item) ? onOpenMenu : undefined}
                    />
                )}
            />
        </Section>
    );
}
