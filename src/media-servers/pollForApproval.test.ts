import { MediaServerError } from './MediaServerError';
import { pollForApproval, type PollOptions } from './pollForApproval';

const INTERVAL_MS = 2_000;
const LIFETIME_MS = 600_000;

function startPolling(
    poll: PollOptions<string>['poll'],
    options: Partial<PollOptions<string>> = {},
): Promise<string | null> {
    const { signal } = new AbortController();
    const expiresAt = Date.now() + LIFETIME_MS;
    return pollForApproval({ poll, intervalMs: INTERVAL_MS, expiresAt, signal, ...options });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the first approval', async () => {
    const approval = startPolling(jest.fn().mockResolvedValueOnce(null).mockResolvedValue('token'));

    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);

    await expect(approval).resolves.toBe('token');
});

it('polls once per interval until the deadline', async () => {
    const poll = jest.fn().mockResolvedValue(null);
    const approval = startPolling(poll);

    await jest.advanceTimersByTimeAsync(LIFETIME_MS);

    await expect(approval).resolves.toBeNull();
    expect(poll).toHaveBeenCalledTimes(LIFETIME_MS / INTERVAL_MS);
});

it('resolves with null when the server no longer knows the code', async () => {
    const approval = startPolling(() => Promise.reject(new MediaServerError('notFound', '404')));

    await jest.advanceTimersByTimeAsync(INTERVAL_MS);

    await expect(approval).resolves.toBeNull();
});

it('doubles the interval after each rate-limited poll', async () => {
    const poll = jest.fn().mockRejectedValue(new MediaServerError('rateLimited', '429'));
    void startPolling(poll);

    await jest.advanceTimersByTimeAsync((1 + 2 + 4) * INTERVAL_MS);

    expect(poll).toHaveBeenCalledTimes(3);
});

it('polls at once on resume', async () => {
    const addResumeListener = jest.fn();
    const approval = startPolling(() => Promise.resolve('token'), { addResumeListener });

    addResumeListener.mock.calls[0][0]();

    await expect(approval).resolves.toBe('token');
});

it('rejects as cancelled when its signal aborts', async () => {
    const controller = new AbortController();
    const approval = startPolling(() => Promise.resolve(null), { signal: controller.signal });

    controller.abort();

    await expect(approval).rejects.toMatchObject({ kind: 'cancelled' });
});
