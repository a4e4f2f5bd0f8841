import { getPreferenceKey } from '@/playback/trackPreference';
import { createVideoController } from '@/playback/video/createVideoController';
import type { VideoController, VideoRequest } from '@/playback/video/VideoController';
import { detailQuery } from '../api/detail';
import { selectSettings } from '../settings';
import type { AppServices } from '../startAppServices';
import { selectTrackPreference, trackChosen } from '../track-preferences';
import { getPlaybackConditions } from './getPlaybackConditions';

export function connectVideoController(
    { store, clients, platform, config, progressReporter, musicController }: AppServices,
    serverId: string,
    request: VideoRequest,
): VideoController {
    const client = clients.getClient(serverId);
    const connection = clients.getConnection(serverId);

    return createVideoController({
        request,
        serverId,
        client: client.playback,
        reporter: progressReporter,
        appLifecycle: platform.appLifecycle,
        timeouts: config.timeouts,
        getCachedDetail: () =>
            detailQuery.selectFetchedData(store.getState(), serverId, request.itemId),
        fetchDetail: () => client.library.getDetail(request.itemId),
        async getConditions(quality) {
            const [capabilities, { type }] = await Promise.all([
                platform.getDeviceCapabilities(),
                connection.connect(),
            ]);
            const settings = selectSettings(store.getState());
            return { ...getPlaybackConditions(client, capabilities, type, settings), quality };
        },
        getBaseUrl: () => connection.getVerifiedConnection()?.baseUrl ?? null,
        getTrackPreference: item =>
            selectTrackPreference(store.getState(), serverId, getPreferenceKey(item)),
        saveTrackPreference: (item, preference) =>
            store.dispatch(trackChosen({ serverId, key: getPreferenceKey(item), preference })),
        pauseMusic: () => musicController.pause(),
    });
}
