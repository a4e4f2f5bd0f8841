import { useEffect, useState } from 'react';
import type { MediaVersion, SubtitleStreamTrack } from '@/domain/mediaVersion';
import { parseSubtitles, type SubtitleParseResult } from '@/playback/timed-text/parseSubtitles';
import { useActiveClient, useIsOnline } from '../shared/servers/ActiveServerContext';

export type SubtitleResult = SubtitleParseResult | { status: 'loading' | 'failed' };

export interface SubtitleSource {
    itemId: string;
    version: MediaVersion;
    track: SubtitleStreamTrack;
}

/** Fetches one track; mount the caller again for another. A failure is retried on reconnect. */
export function useSubtitleCues({ itemId, version, track }: SubtitleSource): {
    result: SubtitleResult;
    retry(): void;
} {
    const client = useActiveClient();
    const isOnline = useIsOnline();
    const [result, setResult] = useState<SubtitleResult>({ status: 'loading' });
    const [wasOnline, setWasOnline] = useState(isOnline);
    const isLoading = result.status === 'loading';
    const retry = (): void => setResult({ status: 'loading' });

    if (isOnline !== wasOnline) {
        setWasOnline(isOnline);
        if (isOnline && result.status === 'failed') {
            retry();
        }
    }

    useEffect(() => {
        if (!isLoading) {
            return;
        }
        const request = new AbortController();
        void client.playback
            .getSubtitleText(itemId, version, track, request.signal)
            .then(parseSubtitles, (): SubtitleResult => ({ status: 'failed' }))
            .then(loaded => {
                if (!request.signal.aborted) {
                    setResult(loaded);
                }
            });
        return () => request.abort();
    }, [client, isLoading, itemId, version, track]);

    return { result, retry };
}
