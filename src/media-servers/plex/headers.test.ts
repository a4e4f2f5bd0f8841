import { TEST_DEVICE } from '../../../test/fixtures/factories';
import { createPlexHeaders } from './headers';

it.each([
    ['Élodie’s phone 🎬', "Elodie's phone"],
    ['私の電話', 'Pixel 9'],
])('sends the device name %s as %s', (name, expectedHeader) => {
    const headers = createPlexHeaders({ ...TEST_DEVICE, model: 'Pixel 9', name }, 'client', null);

    expect(headers['X-Plex-Device-Name']).toBe(expectedHeader);
});
