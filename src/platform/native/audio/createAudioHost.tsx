import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type ReactVideoEvents } from 'react-native-video';
import NativeMediaSession, { type PlayerEvent } from '../specs/NativeMediaSession';
import type { HostedAudioPlayer } from './createAudioPlayer';

const PROGRESS_INTERVAL_MS = 1_000;

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 0, height: 0 } });

/** Translates the view's events to those that Android's media session module emits. */
function createViewEvents(handleEvent: (event: PlayerEvent) => void): ReactVideoEvents {
    function emitEvent(type: PlayerEvent['type'], fields: Partial<PlayerEvent> = {}): void {
        handleEvent({ type, positionMs: 0, durationMs: -1, ...fields });
    }

    return {
        onLoadStart: () => emitEvent('loadStart'),
        onLoad: ({ duration }) => emitEvent('ready', { durationMs: duration * 1000 }),
        onProgress: ({ currentTime }) => emitEvent('progress', { positionMs: currentTime * 1000 }),
        // The end of buffering can precede onLoad, so the next progress event reports it instead.
        onBuffer: ({ isBuffering }) => isBuffering && emitEvent('buffering'),
        onEnd: () => emitEvent('end'),
        onError: () => emitEvent('error'),
    };
}

/** The music player's view. Its props are constant, since Android defers updates in the background. */
export function createAudioHost({ setView, handleEvent }: HostedAudioPlayer): ComponentType {
    NativeMediaSession.onPlayerEvent(handleEvent);
    const viewEvents = Platform.OS === 'ios' ? createViewEvents(handleEvent) : {};

    return function AudioHost(): ReactNode {
        return (
            <Video
                ref={setView}
                style={styles.hidden}
                audioOnly
                allowsExternalPlayback={false}
                disableAudioSessionManagement
                disableFocus
                focusable={false}
                playInBackground
                playWhenInactive
                preventsDisplaySleepDuringVideoPlayback={false}
                progressUpdateInterval={PROGRESS_INTERVAL_MS}
                {...viewEvents}
            />
        );
    };
}
