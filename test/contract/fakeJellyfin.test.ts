import { startFakeJellyfinServer } from '../../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { describeContract } from './describeContract';
import { createJellyfinTarget } from './targets/jellyfin';

describe('MediaServerClient on the fake Jellyfin', () => {
    describeContract(async () => {
        const { url, close } = await startFakeJellyfinServer();
        return createJellyfinTarget({ ...TEST_LOGINS.withoutProgress, url }, close);
    });
});
