import { t } from '@/localisation';
import { formatNumber } from '@/localisation/formatNumber';

/** Formats the magnitude and prefixes the sign, as in "+10 s" or "−42:14". */
export function formatSigned(
    value: number,
    formatMagnitude: (magnitude: number) => string,
): string {
    const key = value < 0 ? 'player.signedValue.negative' : 'player.signedValue.positive';
    return t(key, { value: formatMagnitude(Math.abs(value)) });
}

/** For example "0.3 s" or "70 s". */
export function formatSeconds(durationMs: number): string {
    return t('common.duration.seconds', { seconds: formatNumber(durationMs / 1000) });
}
