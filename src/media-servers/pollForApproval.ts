import { getErrorKind, type MediaServerErrorKind, throwIfCancelled } from './MediaServerError';

const MAX_BACKOFF_FACTOR = 8;

/** The code is still valid after these errors. A captive portal causes `invalidResponse`. */
const TRANSIENT_ERROR_KINDS: MediaServerErrorKind[] = [
    'unreachable',
    'rateLimited',
    'serverError',
    'serverStarting',
    'invalidResponse',
];

export interface PollOptions<Approval> {
    /** Resolves with null until the code is approved, and rejects as `notFound` once it expires. */
    poll(): Promise<Approval | null>;
    intervalMs: number;
    /** Compared with the clock, because timers stop while the app is in the background. */
    expiresAt: number;
    signal: AbortSignal;
    /** Registers a listener that starts the next poll at once. Returns its remover. */
    addResumeListener?(listener: () => void): () => void;
}

function waitForNextPoll(options: PollOptions<unknown>, delayMs: number): Promise<void> {
    return new Promise(resolve => {
        const timer = setTimeout(endWait, Math.min(delayMs, options.expiresAt - Date.now()));
        const removeResumeListener = options.addResumeListener?.(endWait);
        options.signal.addEventListener('abort', endWait);

        function endWait(): void {
            clearTimeout(timer);
            removeResumeListener?.();
            options.signal.removeEventListener('abort', endWait);
            resolve();
        }
    });
}

/** Resolves with the approval, or with null when the code expires. Rejects as `cancelled`. */
export async function pollForApproval<Approval>(
    options: PollOptions<Approval>,
): Promise<Approval | null> {
    let backoffFactor = 1;
    do {
        throwIfCancelled(options.signal);
        await waitForNextPoll(options, options.intervalMs * backoffFactor);
        throwIfCancelled(options.signal);
        try {
            const approval = await options.poll();
            if (approval !== null) {
                return approval;
            }
            backoffFactor = 1;
        } catch (error) {
            const kind = getErrorKind(error);
            if (kind === 'notFound') {
                return null;
            }
            if (!TRANSIENT_ERROR_KINDS.includes(kind)) {
                throw error;
            }
            backoffFactor = Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
        }
    } while (Date.now() < options.expiresAt);
    return null;
}
