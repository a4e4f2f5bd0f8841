import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { PlaybackPosition } from '@/domain/progress';
import { formatNumber } from './formatNumber';
import { t } from './index';

/** For example "1 h 54 min", "44 min" or "40 s". */
export function formatRuntime(durationMs: number): string {
    const totalSeconds = Math.round(Math.max(durationMs, 0) / 1000);
    if (totalSeconds < 60) {
        return t('common.duration.seconds', { seconds: formatNumber(totalSeconds) });
    }
    const totalMinutes = Math.round(totalSeconds / 60);
    const hours = formatNumber(Math.floor(totalMinutes / 60));
    const minutes = formatNumber(totalMinutes % 60);
    if (totalMinutes < 60) {
        return t('common.duration.minutes', { minutes });
    }
    return totalMinutes % 60 === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Null for a duration that the server does not know, which it reports as 0 or omits. */
export function formatKnownRuntime(durationMs: number | null): string | null {
    return durationMs ? formatRuntime(durationMs) : null;
}

export function formatTimeLeft({ positionMs, durationMs }: PlaybackPosition): string {
    return t('common.duration.left', { duration: formatRuntime(durationMs - positionMs) });
}

/** For example "3 days ago". A negative `elapsedMs`, after a clock change, is "just now". */
export function formatElapsedTime(elapsedMs: number): string {
    const units = [
        ['days', millisecondsInDay],
        ['hours', millisecondsInHour],
        ['minutes', millisecondsInMinute],
    ] as const;
    for (const [unit, unitMs] of units) {
        if (elapsedMs >= unitMs) {
            return t(`common.elapsedTime.${unit}`, { count: Math.floor(elapsedMs / unitMs) });
        }
    }
    return t('common.elapsedTime.now');
}

/** For example "5:14" or "1:08:24". */
export function formatClockTime(timeMs: number): string {
    const totalSeconds = Math.floor(Math.max(timeMs, 0) / 1000);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = padToTwoDigits(totalSeconds % 60);
    return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padToTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}
