import { parseServerAddress } from '@/utility/serverAddress';
import { createCandidateUrls } from './discoverServer';

function getCandidateUrls(text: string): string[] {
    const { https, http } = createCandidateUrls(parseServerAddress(text)!);
    return [...https, ...http];
}

describe('createCandidateUrls', () => {
    it('tries both schemes and the usual ports for a bare private address', () => {
        expect(getCandidateUrls('192.168.1.5')).toEqual([
            'https://192.168.1.5',
            'https://192.168.1.5:8096',
            'https://192.168.1.5:8920',
            'http://192.168.1.5',
            'http://192.168.1.5:8096',
        ]);
    });

    it.each([
        ['nas.local:8096', ['https://nas.local:8096', 'http://nas.local:8096']],
        ['[fd00::1]:8096', ['https://[fd00::1]:8096', 'http://[fd00::1]:8096']],
    ])('keeps the typed port of %s', (text, expectedUrls) => {
        expect(getCandidateUrls(text)).toEqual(expectedUrls);
    });

    it('tries only HTTPS for a public host', () => {
        expect(getCandidateUrls('example.com:8096')).toEqual(['https://example.com:8096']);
    });

    it('tries plain HTTP for a public host when the address says so', () => {
        expect(getCandidateUrls('http://example.com:8096')).toEqual(['http://example.com:8096']);
    });

    it('never downgrades a typed https://', () => {
        expect(getCandidateUrls('https://nas:8920')).toEqual(['https://nas:8920']);
    });

    it.each(['/web/#/home', '/web/index.html#!/details?id=1', '/web', '/'])(
        'removes %s from a pasted address',
        suffix => {
            const urls = getCandidateUrls(`http://nas:8096/jellyfin${suffix}`);

            expect(urls).toEqual(['http://nas:8096/jellyfin']);
        },
    );
});
