import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import type { Queue, QueueEntry } from '@/playback/music/queue';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { ClearQueueDialog } from '../shared/music/ClearQueueDialog';
import { formatTrackTotals, sumDurations } from '../shared/music/trackLabels';
import { useMusicController, useMusicState } from '../shared/music/useMusicState';
import { QueueList } from './QueueList';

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

const ClearQueueButton = styled(Touchable)`
    min-width: ${MIN_TOUCH_SIZE}px;
    min-height: ${MIN_TOUCH_SIZE}px;
    align-items: flex-end;
    justify-content: center;
`;

const ListFrame = styled.View`
    flex: 1;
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

export function QueueView({ queue }: { queue: Queue }): ReactNode {
    const clearDialog = useSheet();
    const [listHeight, setListHeight] = useState<number | null>(null);

    return (
        <>
            <Header>
                <Titles>
                    <Text role="heading" variant="sectionTitle">
                        {t('nowPlaying.queue.title')}
                    </Text>
                    <QueueTotals entries={queue.entries} />
                </Titles>
                <ClearQueueButton
                    aria-label={t('nowPlaying.queue.clearLabel')}
                    onPress={clearDialog.open}
                >
                    <Text variant="rowTitle">{t('nowPlaying.queue.clear')}</Text>
                </ClearQueueButton>
            </Header>
            <ListFrame
                testID="queue"
                onLayout={event => setListHeight(event.nativeEvent.layout.height)}
            >
                {listHeight !== null && <QueueList queue={queue} height={listHeight} />}
            </ListFrame>
            <ClearQueueDialog dialog={clearDialog} />
        </>
    );
}
