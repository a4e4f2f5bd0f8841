import { screen } from '@testing-library/react-native';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { openAlbum, waitUntilLoaded } from '../steps/music';
import { press, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

describe.each(SERVER_KINDS)('on %s', kind => {
    it('acceptance 9: Now Playing shows "FLAC 24-bit / 96 kHz" for a FLAC 24/96 album', async () => {
        const app = await renderSignedInApp(kind);
        await openAlbum(DEMO_ITEMS.hiResAlbum.title);

        await press('Play');
        await waitUntilLoaded(app, 'Doors at Eleven');

        expect(await screen.findByText('FLAC 24-bit / 96 kHz')).toBeOnTheScreen();
        expect(app.platform.audioPlayer.source?.isHls).toBe(false);
    });
});
