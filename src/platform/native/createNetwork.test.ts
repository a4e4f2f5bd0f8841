import { createNetwork } from './createNetwork';

const mockNetInfo = { configure: jest.fn(), fetch: jest.fn(), addEventListener: jest.fn() };

jest.mock('@react-native-community/netinfo', () => ({
    __esModule: true,
    NetInfoStateType: { wifi: 'wifi', cellular: 'cellular' },
    get default() {
        return mockNetInfo;
    },
}));

const WIFI = { type: 'wifi', isConnected: true, details: { ipAddress: 'first', strength: 80 } };

/** NetInfo reports the current state to each new listener first. */
function collectChanges(states: object[]): unknown[] {
    const changes: unknown[] = [];
    createNetwork().addListener(state => changes.push(state));
    states.forEach(state => mockNetInfo.addEventListener.mock.lastCall[0](state));
    return changes;
}

it('disables the reachability request', () => {
    createNetwork();

    expect(mockNetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('treats an unknown state as connected', async () => {
    mockNetInfo.fetch.mockResolvedValue({ type: 'unknown', isConnected: null });

    await expect(createNetwork().getState()).resolves.toEqual({
        isConnected: true,
        isCellular: false,
    });
});

it('reports a change to cellular, and not the initial state', () => {
    const changes = collectChanges([WIFI, { type: 'cellular', isConnected: true }]);

    expect(changes).toEqual([{ isConnected: true, isCellular: true }]);
});

it('reports a change between Wi-Fi networks', () => {
    expect(collectChanges([WIFI, { ...WIFI, details: { ipAddress: 'second' } }])).toHaveLength(1);
});

it('ignores a change of signal strength', () => {
    const weakWifi = { ...WIFI, details: { ...WIFI.details, strength: 20 } };

    expect(collectChanges([WIFI, weakWifi])).toEqual([]);
});
