import type { DjFailure } from '@/dj/DjError';
import { MIN_RESULT_TRACK_COUNT } from '@/dj/DjRequest';
import { t } from '@/localisation';

/** The second line of the failure message, for a cause that another description does not remove. */
export function describeFailure(failure: DjFailure): string | undefined {
    switch (failure.kind) {
        case 'noInternet':
        case 'dailyLimit':
            return t(`dj.failure.${failure.kind}`);
        case 'libraryTooSmall':
            return t('dj.failure.libraryTooSmall', { minimum: MIN_RESULT_TRACK_COUNT });
        case 'mediaServer':
            return t(`errors.${failure.errorKind}`);
        case 'timeout':
        case 'refused':
        case 'tooFewResults':
            return undefined;
    }
}
