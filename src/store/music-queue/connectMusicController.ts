import type { ProgressReporter } from '@/playback/ProgressReporter';
import type { StoreContext } from '../types';

export function connectMusicController(
    _context: StoreContext,
    _reporter: ProgressReporter,
): { pause(): void; dispose(): void } {
    return { pause() {}, dispose() {} };
}
