import type { ModalControlProps } from '@/components/ModalLayer';
import type { PlaybackChoice } from './usePlaybackChoice';

/** The props of the version, audio and subtitle sheets, each of which closes on a selection. */
export interface ChoiceSheetProps extends ModalControlProps {
    choice: PlaybackChoice;
}
