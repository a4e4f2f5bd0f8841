import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';
import { PAGE_SIZE } from '@/domain/library';
import type { Queue, QueueEntry } from '@/playback/music/queue';
import { useMusicController } from '../shared/music/useMusicState';
import { useTrackRowHeight } from '../shared/music/useTrackRowHeight';
import { BOTTOM_FADE_HEIGHT } from './BottomFade';
import { QueueRow } from './QueueRow';

/** The list's pan waits for vertical movement, so that a horizontal one swipes the row. */
const DRAG_THRESHOLD = 6;
const DRAGGED_CELL_STYLE = { opacity: 1, transform: [{ scale: 1.02 }] };

const styles = StyleSheet.create({
    content: { paddingBottom: BOTTOM_FADE_HEIGHT },
});

function getEntryKey(entry: QueueEntry): string {
    return String(entry.id);
}

/** Opens at the current track. Each row loads the metadata of its page of entries. */
export function QueueList({
    queue: { entries, currentIndex },
    height,
}: {
    queue: Queue;
    height: number;
}): ReactNode {
    const controller = useMusicController();
    const rowHeight = useTrackRowHeight();
    const [openingIndex] = useState(currentIndex);
    // FlatList leaves the rows above its initial index blank if it cannot scroll that far.
    const lastTopIndex = Math.max(entries.length - Math.max(Math.floor(height / rowHeight), 1), 0);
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
        <ReorderableList
            data={entries}
            renderItem={renderRow}
            keyExtractor={getEntryKey}
            getItemLayout={(_entries, index) => ({
                index,
                length: rowHeight,
                offset: rowHeight * index,
            })}
            initialScrollIndex={Math.min(openingIndex, lastTopIndex)}
            windowSize={5}
            contentContainerStyle={styles.content}
            // @ts-expect-error -- The list takes a `Gesture.Pan()`, whose type gesture-handler 3 renamed to `LegacyPanGesture`.
            panGesture={panGesture}
            cellAnimations={DRAGGED_CELL_STYLE}
            shouldUpdateActiveItem
            onReorder={({ from, to }) => controller.moveEntry(from, to)}
        />
    );
}
