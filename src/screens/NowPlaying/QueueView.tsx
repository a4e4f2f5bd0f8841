import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSheet } from '@/components/useSheet';
import { PAGE_SIZE } from '@/domain/library';
import { t } from '@/localisation';
import type { Queue, QueueEntry } from '@/playback/music/queue';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { ClearQueueDialog } from '../shared/music/ClearQueueDialog';
import { formatTrackTotals, sumDurations } from '../shared/music/trackLabels';
import { useMusicController, useMusicState } from '../shared/music/useMusicState';
import { useTrackRowHeight } from '../shared/music/useTrackRowHeight';
import { QueueRow } from './QueueRow';

/** The list's pan waits for vertical movement, so that a horizontal one swipes the row. */
const DRAG_THRESHOLD = 6;
const DRAGGED_CELL_STYLE = { opacity: 1, transform: [{ scale: 1.02 }] };
/** A longer queue shows no total time, since most of its tracks are not loaded. */
const MAX_TIMED_ENTRY_COUNT = 200;

const Header = styled.View`
    padding: 0 ${SCREEN_MARGIN}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Titles = styled.View`
    flex: 1;
    flex-direction: row;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: ${SPACING.xs}px;
`;

const ClearButton = styled(Touchable)`
    min-width: ${MIN_TOUCH_SIZE}px;
    min-height: ${MIN_TOUCH_SIZE}px;
    align-items: flex-end;
    justify-content: center;
`;

function QueueTotals({ entries }: { entries: QueueEntry[] }): ReactNode {
    const controller = useMusicController();
    const durationMs = useMusicState(() => {
        const tracks = entries
            .slice(0, MAX_TIMED_ENTRY_COUNT)
            .flatMap(entry => controller.getTrack(entry.trackId) ?? []);
        return tracks.length === entries.length ? sumDurations(tracks) : null;
    });

    return (
        <Text variant="footnote" color="textSecondary">
            {formatTrackTotals(entries.length, durationMs)}
        </Text>
    );
}

function getEntryKey(entry: QueueEntry): string {
    return String(entry.id);
}

export function QueueView({ queue: { entries, currentIndex } }: { queue: Queue }): ReactNode {
    const controller = useMusicController();
    const clearDialog = useSheet();
    const rowHeight = useTrackRowHeight();
    const [initialIndex] = useState(currentIndex);
    const panGesture = useMemo(
        () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
        [],
    );

    const loadPageAt = useCallback(
        (index: number) => {
            const startIndex = index - (index % PAGE_SIZE);
            void controller.loadTracks(
                entries.slice(startIndex, startIndex + PAGE_SIZE).map(entry => entry.trackId),
            );
        },
        [controller, entries],
    );

    const renderRow = useCallback(
        ({ item, index }: ReorderableListRenderItemInfo<QueueEntry>) => (
            <QueueRow
                trackId={item.trackId}
                index={index}
                height={rowHeight}
                isCurrent={index === currentIndex}
                onTrackMissing={loadPageAt}
            />
        ),
        [currentIndex, loadPageAt, rowHeight],
    );

    return (
        <>
            <Header>
                <Titles>
                    <Text role="heading" variant="sectionTitle">
                        {t('nowPlaying.queue.title')}
                    </Text>
                    <QueueTotals entries={entries} />
                </Titles>
                <ClearButton
                    aria-label={t('nowPlaying.queue.clearLabel')}
                    onPress={clearDialog.open}
                >
                    <Text variant="rowTitle">{t('nowPlaying.queue.clear')}</Text>
                </ClearButton>
            </Header>
            <ReorderableList
                data={entries}
                renderItem={renderRow}
                keyExtractor={getEntryKey}
                getItemLayout={(_entries, index) => ({
                    index,
                    length: rowHeight,
                    offset: rowHeight * index,
                })}
                initialScrollIndex={Math.min(initialIndex, entries.length - 1)}
                windowSize={5}
                // @ts-expect-error -- The list takes a `Gesture.Pan()`, whose type gesture-handler 3 renamed to `LegacyPanGesture`.
                panGesture={panGesture}
                cellAnimations={DRAGGED_CELL_STYLE}
                shouldUpdateActiveItem
                onReorder={({ from, to }) => controller.moveEntry(from, to)}
            />
            <ClearQueueDialog dialog={clearDialog} />
        </>
    );
}
