import { readString } from '../readJson';

export interface ServerVersion {
    major: number;
    minor: number;
}

/** An unreadable version is 0.0. */
export function readServerVersion(value: unknown): ServerVersion {
    const [, major = 0, minor = 0] = /^(\d+)\.(\d+)/.exec(readString(value) ?? '') ?? [];
    return { major: Number(major), minor: Number(minor) };
}

/** Versions before 10.10 lack routes that the client uses. 10.11 is followed by 12.0. */
export function isVersionSupported({ major, minor }: ServerVersion): boolean {
    return major > 10 || (major === 10 && minor >= 10);
}

export function hasProgressPerVersion({ major }: ServerVersion): boolean {
    return major >= 12;
}
