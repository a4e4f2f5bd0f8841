import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import type { ModalControlProps } from '@/components/ModalLayer';
import { Sheet } from '@/components/Sheet';
import { t } from '@/localisation';
import { AudioOptions } from '../shared/playback/AudioOptions';
import { SubtitleOptions } from '../shared/playback/SubtitleOptions';
import { usePlayer } from './PlayerContext';
import { SheetColumns, SheetHeading } from './SheetColumns';

export function TrackSheet(sheetProps: ModalControlProps): ReactNode {
    const { controller, session } = usePlayer();
    const { item, selection } = session;

    if (!selection) {
        return null;
    }

    return (
        <Sheet
            title={t('player.tracks.title')}
            subtitle={item?.type === 'episode' ? t('player.tracks.keptForNextEpisode') : null}
            {...sheetProps}
        >
            <SheetColumns
                first={
                    <>
                        <SheetHeading icon={AudioLines} title={t('player.tracks.audio')} />
                        <AudioOptions
                            selection={selection}
                            onSelect={controller.selectAudioTrack}
                        />
                    </>
                }
                second={
                    <>
                        <SheetHeading icon={Captions} title={t('player.tracks.subtitles')} />
                        <SubtitleOptions
                            selection={selection}
                            onSelect={controller.selectSubtitleTrack}
                        />
                    </>
                }
            />
        </Sheet>
    );
}
