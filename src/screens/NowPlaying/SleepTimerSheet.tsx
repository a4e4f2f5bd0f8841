import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import type { SheetController } from '@/components/useSheet';
import { t } from '@/localisation';
import { formatRuntime } from '@/localisation/formatDuration';
import type { SleepTimer } from '@/playback/music/MusicController';
import { useMusicController, useMusicState } from '../shared/music/useMusicState';
import { useSleepTimerLabel } from './useSleepTimerLabel';

const DURATIONS_MS = [5, 15, 30, 45, 60].map(minutes => minutes * 60_000);

function createDeadline(durationMs: number): SleepTimer {
    return { type: 'deadline', endsAt: Date.now() + durationMs };
}

export function SleepTimerSheet({ sheet }: { sheet: SheetController }): ReactNode {
    const controller = useMusicController();
    const timerType = useMusicState(state => state.sleepTimer?.type ?? null);
    const timerLabel = useSleepTimerLabel();

    function setTimer(timer: SleepTimer | null): void {
        controller.setSleepTimer(timer);
        sheet.close();
    }

    return (
        <Sheet
            {...sheet.props}
            title={t('nowPlaying.sleepTimer.title')}
            subtitle={t('nowPlaying.sleepTimer.subtitle')}
        >
            <SheetOptionRow
                title={t('common.off')}
                isSelected={timerLabel === null}
                onPress={() => setTimer(null)}
            />
            {timerType === 'deadline' && timerLabel !== null && (
                <SheetOptionRow title={timerLabel} isSelected onPress={() => sheet.close()} />
            )}
            {DURATIONS_MS.map(durationMs => (
                <SheetOptionRow
                    key={durationMs}
                    title={formatRuntime(durationMs)}
                    isSelected={false}
                    onPress={() => setTimer(createDeadline(durationMs))}
                />
            ))}
            <SheetOptionRow
                title={t('nowPlaying.sleepTimer.endOfTrack')}
                isSelected={timerType === 'endOfTrack'}
                onPress={() => setTimer({ type: 'endOfTrack' })}
            />
        </Sheet>
    );
}
