import { selectActiveServerId } from '@/store/servers';
import { TEST_LOGINS } from '../../dev/testLogins';
import { SERVER_KINDS, startTestServer } from '../support/startTestServer';
import { startTestServices } from '../support/startTestServices';

describe.each(SERVER_KINDS)('on %s', kind => {
    it('lists playlists beyond the first page', async () => {
        const server = await startTestServer(kind);
        const login = TEST_LOGINS.withoutProgress;
        const titles = Array.from({ length: 620 }, (_, index) => `Mix ${1000 + index}`);
        titles.forEach(title => server.getUser(login).createPlaylist(title, []));
        const { store, clients } = await startTestServices({
            signIns: [server.createSignInResult(login)],
        });

        const { music } = clients.getClient(selectActiveServerId(store.getState())!);
        const playlists = await music.getPlaylists();

        expect(playlists.map(({ title }) => title)).toEqual(titles);
    });
});
