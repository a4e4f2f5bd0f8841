import { useEffect, useState } from 'react';
import { type AudioRoute, UNKNOWN_ROUTE } from '@/platform/audio';
import { usePlatform } from '@/platform/PlatformContext';
import { useMusicState } from '../shared/music/useMusicState';

export function useAudioRoute(): AudioRoute {
    const { audioOutput } = usePlatform();
    const [route, setRoute] = useState(UNKNOWN_ROUTE);
    // The output's rate can change when a stream starts, without a route event.
    const isPlaying = useMusicState(state => state.status === 'playing');

    useEffect(() => {
        let isReadCurrent = true;
        void audioOutput
            .getRoute()
            .catch(() => UNKNOWN_ROUTE)
            .then(currentRoute => isReadCurrent && setRoute(currentRoute));
        const removeListener = audioOutput.addListener(newRoute => {
            isReadCurrent = false;
            setRoute(newRoute);
        });
        return () => {
            isReadCurrent = false;
            removeListener();
        };
    }, [audioOutput, isPlaying]);

    return route;
}
