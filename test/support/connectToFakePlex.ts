import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { connectClient } from '../contract/connectClient';
import { createFakePlexTarget } from '../contract/targets/fakePlex';

export async function connectToFakePlex(
    plex: FakePlex,
    login: TestLogin = TEST_LOGINS.withoutProgress,
): Promise<MediaServerClient> {
    return (await connectClient(createFakePlexTarget(plex, login))).client;
}
