import type { ProgressReporter } from '@/playback/ProgressReporter';
import type { StoreContext } from '../types';

export function connectProgressReporter(
    _context: StoreContext,
): ProgressReporter & { dispose(): void } {
    const reports = { reportProgress() {}, reportPause() {}, async reportStop() {} };
    return { startReports: () => reports, dispose() {} };
}
