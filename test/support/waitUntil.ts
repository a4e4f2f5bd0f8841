import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

/** `waitFor` for tests that render nothing: polls until `assertion` stops throwing. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
    const deadline = Date.now() + TIMEOUT_MS;
    for (;;) {
        try {
            await assertion();
            return;
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
            await delay(10);
        }
    }
}
