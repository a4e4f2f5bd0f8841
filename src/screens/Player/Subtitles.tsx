import type { ReactNode } from 'react';
import { t } from '@/localisation';
import { useSubtitleCues, type SubtitleSource } from './useSubtitleCues';
import { usePlayer } from './PlayerContext';
import { Notice } from './Notice';
import { SubtitleCues } from './SubtitleCues';

interface SubtitlesProps {
    isHidden: boolean;
}

function TextSubtitles({ isHidden, ...source }: SubtitlesProps & SubtitleSource): ReactNode {
    const { result, retry } = useSubtitleCues(source);
    const { controller } = usePlayer();

    if (isHidden || result.status === 'loading') {
        return null;
    }
    if (result.status === 'parsed') {
        return <SubtitleCues cues={result.cues} />;
    }
    return (
        <Notice
            message={t(`player.subtitleErrors.${result.status}`)}
            action={
                result.status === 'failed'
                    ? { label: t('common.retry'), onPress: retry }
                    : undefined
            }
            dismissLabel={t('player.subtitleErrors.turnOff')}
            onDismiss={() => controller.selectSubtitleTrack(null)}
        />
    );
}

/** The subtitles that the app draws. The player and the server draw the other deliveries. */
export function Subtitles({ isHidden }: SubtitlesProps): ReactNode {
    const { item, selection, stream } = usePlayer().session;
    const track = selection?.subtitleTrack;

    if (
        !item ||
        !track ||
        !stream?.conditions.canFetchSubtitle(track) ||
        stream.subtitleDelivery !== 'text'
    ) {
        return null;
    }

    return (
        <TextSubtitles
            key={`${selection.version.id} ${track.id}`}
            itemId={item.id}
            version={selection.version}
            track={track}
            isHidden={isHidden}
        />
    );
}
