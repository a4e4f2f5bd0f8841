import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { Marker } from '@/domain/mediaVersion';
import { getCountdownStartMs } from '@/playback/video/markers';
import { isStreamLoaded } from '@/playback/video/playbackSession';
import type { VideoRequest } from '@/playback/video/VideoController';
import { markersQuery, nextEpisodeQuery } from '@/store/api/player';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useObservable } from '@/utility/useObservable';
import { useVideoController } from './useVideoController';
import { PlayerContext } from './PlayerContext';
import type { ViewOptions } from './viewOptions';
import { NextEpisodeCountdown } from './NextEpisodeCountdown';
import { PlaybackError } from './PlaybackError';
import { PlayerOverlay } from './PlayerOverlay';
import { VideoSurface } from './VideoSurface';

const NO_MARKERS: Marker[] = [];

interface PlaybackProps {
    request: VideoRequest;
    viewOptions: ViewOptions;
    onViewOptionsChange(changes: Partial<ViewOptions>): void;
    onPlayItem(request: VideoRequest): void;
    onClose(): void;
}

/** One item, from its first request to its end. */
export function Playback({
    request,
    viewOptions,
    onViewOptionsChange,
    onPlayItem,
    onClose,
}: PlaybackProps): ReactNode {
    const controller = useVideoController(request);
    const session = useObservable(controller.session, value => value);
    const { item, state, stream, failure, quality } = session;
    const markers = useServerQuery(markersQuery, request.itemId).data ?? NO_MARKERS;
    const nextEpisode = useServerQuery(
        nextEpisodeQuery,
        item?.type === 'episode' ? item : skipToken,
    ).data;
    const [isCountdownCancelled, setIsCountdownCancelled] = useState(false);
    const isNearEnd = useObservable(
        controller.position,
        ({ positionMs, durationMs }) =>
            durationMs > 0 && positionMs >= getCountdownStartMs(markers, durationMs),
    );

    const playNextEpisode = nextEpisode && (() => onPlayItem({ itemId: nextEpisode.id, quality }));
    const handleEnd = useEffectEvent(() =>
        playNextEpisode && !isCountdownCancelled ? playNextEpisode() : onClose(),
    );

    useEffect(() => {
        if (state === 'ended') {
            handleEnd();
        }
    }, [state]);

    const player = {
        controller,
        session,
        viewOptions,
        changeViewOptions: onViewOptionsChange,
        close: onClose,
    };
    const isCountingDown = isNearEnd && !isCountdownCancelled && isStreamLoaded(session);

    function renderOverlay(): ReactNode {
        if (failure) {
            return <PlaybackError failure={failure} />;
        }
        if (nextEpisode && isCountingDown) {
            const cancelCountdown = (): void => setIsCountdownCancelled(true);
            return <NextEpisodeCountdown episode={nextEpisode} onCancel={cancelCountdown} />;
        }
        return <PlayerOverlay markers={markers} onPlayNextEpisode={playNextEpisode ?? undefined} />;
    }

    return (
        <PlayerContext value={player}>
            {stream && <VideoSurface key={stream.sequenceNumber} stream={stream} />}
            {renderOverlay()}
        </PlayerContext>
    );
}
