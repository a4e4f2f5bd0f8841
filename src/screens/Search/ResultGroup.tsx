import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { MediaRow } from '@/components/MediaRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { MediaItem, SearchGroup } from '@/domain/items';
import { t } from '@/localisation';
import { formatItemCaption, joinParts } from '@/localisation/formatItem';
import { SPACING } from '@/theme/layout';
import { useIsOffline } from '../shared/servers/ActiveServerContext';
import { useOpenCard } from '../shared/useOpenCard';
import { CardResults } from './CardResults';
import { TrackResults } from './TrackResults';

/** The rows that a group shows beside other groups. */
const PREVIEW_ROW_COUNT = 4;
const THUMBNAIL_SIZES = { show: 44, episode: 54, artist: 56 };

const Group = styled.View`
    margin-bottom: ${SPACING.xs}px;
`;

// The button's own padding completes the screen margin.
const Header = styled(SectionHeader)`
    padding-right: ${SPACING.xs}px;
`;

interface ResultGroupProps {
    group: SearchGroup;
    items: MediaItem[];
    isExpanded: boolean;
    onExpand(): void;
    onOpenResult(): void;
}

/** The year tells a remake from the original. */
function formatShowSubtitle(show: MediaItem): string {
    return show.type === 'show' && show.seasonCount
        ? joinParts([show.year, formatItemCaption(show)])
        : formatItemCaption(show);
}

export function ResultGroup({
    group,
    items,
    isExpanded,
    onExpand,
    onOpenResult,
}: ResultGroupProps): ReactNode {
    const openCard = useOpenCard();
    const isOffline = useIsOffline();
    const title = t(`search.groups.${group}`);
    const rowCount = isExpanded ? items.length : PREVIEW_ROW_COUNT;

    function openResult(item: MediaItem): void {
        onOpenResult();
        openCard(item);
    }

    function renderItems(): ReactNode {
        switch (group) {
            case 'movie':
            case 'album':
                return (
                    <CardResults
                        itemType={group}
                        items={items}
                        isGrid={isExpanded}
                        onPress={openResult}
                    />
                );
            case 'track':
                return (
                    <TrackResults items={items} rowCount={rowCount} onOpenResult={onOpenResult} />
                );
            default:
                return items
                    .slice(0, rowCount)
                    .map(item => (
                        <MediaRow
                            key={item.id}
                            item={item}
                            subtitle={group === 'show' ? formatShowSubtitle(item) : undefined}
                            thumbnailSize={THUMBNAIL_SIZES[group]}
                            isOffline={isOffline}
                            onPress={openResult}
                        />
                    ));
        }
    }

    const expandButton = items.length > rowCount && (
        <Button
            variant="text"
            size="small"
            label={t('search.seeAll')}
            aria-label={t('search.seeAllLabel', { group: title })}
            onPress={onExpand}
        />
    );

    return (
        <Group>
            <Header title={title} trailing={expandButton} />
            {renderItems()}
        </Group>
    );
}
