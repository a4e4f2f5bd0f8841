import { useCallback, type ReactNode } from 'react';
import { Carousel } from '@/components/Carousel';
import { MediaCard } from '@/components/MediaCard';
import { SectionHeader } from '@/components/SectionHeader';
import { isVideoItem, type MediaItem } from '@/domain/items';
import { useOpenItem } from '../navigation/useOpenItem';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { useCardWidth } from './cardLayout';
import { Section } from './Section';

interface CardRowProps {
    title: string;
    items: MediaItem[];
    onTitlePress?(): void;
    onOpenMenu(item: MediaItem): void;
}

/** A heading over cards of one shape. It is hidden when there are no items. */
export function CardRow({ title, items, onTitlePress, onOpenMenu }: CardRowProps): ReactNode {
    const isOffline = !useIsOnline();
    const width = useCardWidth(items[0]?.type ?? 'movie');
    const openItem = useOpenItem();
    const handlePress = useCallback(
        ({ type, id }: MediaItem) => {
            if (type !== 'track') {
                openItem({ type, id });
            }
        },
        [openItem],
    );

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
                        item={item}
                        width={width}
                        isOffline={isOffline}
                        onPress={handlePress}
                        onLongPress={isVideoItem(item) ? onOpenMenu : undefined}
                    />
                )}
            />
        </Section>
    );
}
