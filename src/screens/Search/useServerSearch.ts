import { useCallback, useEffect, useMemo, useState } from 'react';
import { SEARCH_GROUPS, type MediaItem, type SearchGroup } from '@/domain/items';
import type { SearchClient } from '@/media-servers/MediaServerClient';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { SearchResults } from './SearchResults';

interface GroupOutcome {
    items: MediaItem[];
    errorKind: MediaServerErrorKind | null;
}

interface SearchRequest {
    text: string;
    retryCount: number;
}

type GroupOutcomes = Partial<Record<SearchGroup, GroupOutcome & { request: SearchRequest }>>;

async function settleGroup(response: Promise<MediaItem[]>): Promise<GroupOutcome> {
    try {
        return { items: await response, errorKind: null };
    } catch (error) {
        return { items: [], errorKind: getErrorKind(error) };
    }
}

/** Searches for `text` unless it is null. New text cancels the previous search and ignores its responses. */
export function useServerSearch(client: SearchClient, text: string | null): SearchResults {
    const [retryCount, setRetryCount] = useState(0);
    const [outcomes, setOutcomes] = useState<GroupOutcomes>({});
    const request = useMemo(
        () => (text === null ? null : { text, retryCount }),
        [text, retryCount],
    );
    if (request === null && Object.keys(outcomes).length > 0) {
        setOutcomes({});
    }

    useEffect(() => {
        if (request === null) {
            return;
        }
        const controller = new AbortController();
        const responses = client.findItems(request.text, controller.signal);
        for (const group of SEARCH_GROUPS) {
            void settleGroup(responses[group]).then(outcome => {
                if (!controller.signal.aborted) {
                    setOutcomes(current => ({ ...current, [group]: { ...outcome, request } }));
                }
            });
        }
        return () => controller.abort();
    }, [client, request]);

    const retry = useCallback(() => setRetryCount(count => count + 1), []);
    const currentOutcomes = Object.values(outcomes).filter(outcome => outcome.request === request);
    return {
        itemsByGroup: new Map(SEARCH_GROUPS.map(group => [group, outcomes[group]?.items ?? []])),
        isLoading: currentOutcomes.length < SEARCH_GROUPS.length,
        errorKind: currentOutcomes.find(outcome => outcome.errorKind !== null)?.errorKind ?? null,
        retry,
    };
}
