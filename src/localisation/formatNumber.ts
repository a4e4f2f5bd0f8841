import type { common } from './en/common';
import { t } from './index';

const KBPS_PER_MBPS = 1_000;
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

// Without a locale argument, Intl uses the device's digits and separators.
const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Groups thousands and keeps at most one decimal. */
export function formatNumber(value: number): string {
    return numberFormat.format(value);
}

/** For example "1 season" or "10,000 movies". */
export function formatCount(noun: keyof typeof common.counts, count: number): string {
    return t(`common.counts.${noun}`, { count, value: formatNumber(count) });
}

export function formatBitrate(bitrateKbps: number): string {
    return bitrateKbps < KBPS_PER_MBPS
        ? t('common.units.kbps', { value: formatNumber(Math.round(bitrateKbps)) })
        : t('common.units.mbps', { value: formatNumber(bitrateKbps / KBPS_PER_MBPS) });
}

export function formatFileSize(sizeBytes: number): string {
    return sizeBytes < BYTES_PER_GIGABYTE
        ? t('common.units.megabytes', { value: formatNumber(sizeBytes / BYTES_PER_MEGABYTE) })
        : t('common.units.gigabytes', { value: formatNumber(sizeBytes / BYTES_PER_GIGABYTE) });
}
