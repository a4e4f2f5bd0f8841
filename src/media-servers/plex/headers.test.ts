import type { DeviceInfo } from '@/platform/PlatformServices';
import { createPlexHeaders } from './headers';

const DEVICE: DeviceInfo = {
    name: 'Phone',
    model: 'Pixel 9',
    osName: 'Android',
    osVersion: '16',
    appVersion: '1.0.0',
    locale: 'en-US',
};

it.each([
    ['Élodie’s phone 🎬', "Elodie's phone"],
    ['私の電話', 'Pixel 9'],
])('sends the device name %s as %s', (name, expectedHeader) => {
    const headers = createPlexHeaders({ ...DEVICE, name }, 'client', null);

    expect(headers['X-Plex-Device-Name']).toBe(expectedHeader);
});
