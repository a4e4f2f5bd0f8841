import { t } from '@/localisation';

const MAX_NAME_LENGTH = 200;

/** Takes a normalized name, and returns null if it is valid. */
export function getPlaylistNameError(name: string): string | null {
    if (name === '') {
        return t('music.playlists.nameMissing');
    }
    return [...name].length > MAX_NAME_LENGTH
        ? t('music.playlists.nameTooLong', { limit: MAX_NAME_LENGTH })
        : null;
}
