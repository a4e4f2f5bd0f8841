import { useRef } from 'react';
import { AppState } from 'react-native';
import type { ReactVideoEvents } from 'react-native-video';
import type { VideoProps } from '../../components';

/**
 * Reports pauses and resumes that the app did not request. The player's state also changes on each
 * seek, so it counts only while the app's own controls are out of reach.
 */
export function useSystemPlaybackEvents(props: VideoProps): ReactVideoEvents {
    const isInPictureInPictureRef = useRef(false);
    const isPausedBySystemRef = useRef(false);

    function reportResume(): void {
        isPausedBySystemRef.current = false;
        props.onResume?.();
    }

    return {
        onPictureInPictureStatusChanged({ isActive }) {
            isInPictureInPictureRef.current = isActive;
            props.onPictureInPictureStatusChanged({ isActive });
        },
        onPlaybackStateChanged({ isPlaying }) {
            if (!isInPictureInPictureRef.current && AppState.currentState !== 'background') {
                isPausedBySystemRef.current = false;
            } else if (isPlaying) {
                reportResume();
            } else if (!props.paused) {
                isPausedBySystemRef.current = true;
                props.onInterruption();
            }
        },
        onBuffer({ isBuffering }) {
            // Android reports a stall as a pause first.
            if (isBuffering && isPausedBySystemRef.current && isInPictureInPictureRef.current) {
                reportResume();
            }
            props.onBuffer({ isBuffering });
        },
        onAudioFocusChanged({ hasAudioFocus }) {
            if (!hasAudioFocus) {
                props.onInterruption();
            }
        },
        onAudioBecomingNoisy: () => props.onInterruption(),
    };
}
