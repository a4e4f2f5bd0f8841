import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { Network, NetworkState } from '../PlatformServices';

function mapState({ isConnected, type }: NetInfoState): NetworkState {
    return { isConnected: isConnected !== false, isCellular: type === NetInfoStateType.cellular };
}

/** NetInfo also reports changes within one network, such as its signal strength. */
function getNetworkKey(state: NetInfoState): string {
    const ipAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
    return `${state.type} ${state.isConnected} ${ipAddress}`;
}

export function createNetwork(): Network {
    // By default, NetInfo requests a Google address every minute on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        getState: async () => mapState(await NetInfo.fetch()),
        addListener(listener) {
            let currentKey: string | null = null;
            return NetInfo.addEventListener(state => {
                const previousKey = currentKey;
                currentKey = getNetworkKey(state);
                if (previousKey !== null && previousKey !== currentKey) {
                    listener(mapState(state));
                }
            });
        },
    };
}
