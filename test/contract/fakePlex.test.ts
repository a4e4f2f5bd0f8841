import { startFakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS } from '../../dev/testLogins';
import { describeContract } from './describeContract';
import { createFakePlexTarget } from './targets/fakePlex';

describe('MediaServerClient on the fake Plex', () => {
    describeContract(async () =>
        createFakePlexTarget(await startFakePlex(), TEST_LOGINS.withoutProgress),
    );
});
