import { useEffect, useState } from 'react';
import type { VideoController, VideoRequest } from '@/playback/video/VideoController';
import { connectVideoController } from '@/store/video/connectVideoController';
import { useAppServices } from '../shared/AppServicesContext';
import { useActiveServer } from '../shared/servers/ActiveServerContext';

/** Plays the first `request` for as long as the component is mounted. */
export function useVideoController(request: VideoRequest): VideoController {
    const services = useAppServices();
    const serverId = useActiveServer().id;
    const [controller] = useState(() => connectVideoController(services, serverId, request));

    useEffect(() => {
        controller.start();
        return () => void controller.stop();
    }, [controller]);

    return controller;
}
