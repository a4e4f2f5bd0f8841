// Only `npm run test:contract` selects this file. It changes the user's progress, favorites and
// playlists, so it needs a dedicated user.
import { describeContract } from './describeContract';
import { createJellyfinTarget } from './targets/jellyfin';

const { JELLYFIN_URL: url, JELLYFIN_USERNAME: username, JELLYFIN_PASSWORD: password } = process.env;

describe('MediaServerClient on a real Jellyfin', () => {
    if (url && username && password !== undefined) {
        describeContract(() => createJellyfinTarget({ url, username, password }));
    } else {
        it.todo('runs when JELLYFIN_URL, JELLYFIN_USERNAME and JELLYFIN_PASSWORD are set');
    }
});
