import type { AudioStreamTrack, StreamTrack, SubtitleStreamTrack } from '@/domain/mediaVersion';
import { formatLanguage } from './formatLanguage';
import { formatChannels } from './formatVideo';
import { t } from './index';

export function formatTrackName({ language, title }: StreamTrack): string {
    return language === null && title !== null ? title : formatLanguage(language);
}

/** For example "English 5.1". */
export function formatAudioTrack(track: AudioStreamTrack): string {
    const name = formatTrackName(track);
    return track.channelCount ? `${name} ${formatChannels(track.channelCount)}` : name;
}

/** For example "English", "English (SDH)", or "Off" for null. */
export function formatSubtitleTrack(track: SubtitleStreamTrack | null): string {
    if (track === null) {
        return t('common.off');
    }
    const name = formatTrackName(track);
    if (track.isForced) {
        return t('common.subtitles.forced', { name });
    }
    return track.isHearingImpaired ? t('common.subtitles.hearingImpaired', { name }) : name;
}
