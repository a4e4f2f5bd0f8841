import { useEffect, useState } from 'react';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';

type AsyncResult<Value> =
    | { status: 'loading' }
    | { status: 'loaded'; value: Value }
    | { status: 'failed'; errorKind: MediaServerErrorKind };

/** Runs a memoized `load` outside RTK Query, whose actions and state must not hold a token. */
export function useAsyncResult<Value>(
    load: () => Promise<Value>,
): [result: AsyncResult<Value>, reload: () => void] {
    const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
    const isLoading = result.status === 'loading';

    useEffect(() => {
        if (!isLoading) {
            return;
        }
        let isCurrent = true;
        load().then(
            value => isCurrent && setResult({ status: 'loaded', value }),
            error => isCurrent && setResult({ status: 'failed', errorKind: getErrorKind(error) }),
        );
        return () => {
            isCurrent = false;
        };
    }, [load, isLoading]);

    return [result, () => setResult({ status: 'loading' })];
}
