import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup } from '../test/support/cleanup';
import { assertReleaseRelayUrl, readDjRelayUrl } from './buildSettings';

function createProject(envFileText: string): string {
    const projectRoot = mkdtempSync(path.join(tmpdir(), 'foyer-settings-'));
    addCleanup(() => rmSync(projectRoot, { recursive: true }));
    writeFileSync(path.join(projectRoot, '.env'), envFileText);
    return projectRoot;
}

describe('readDjRelayUrl', () => {
    it.each([
        ['DJ_RELAY_URL=https://dj.example\n', 'https://dj.example'],
        ['DJ_RELAY_URL="https://dj.example" \r\n', 'https://dj.example'],
        ['DJ_RELAY_URL=\n', ''],
    ])('reads %j as %j', (envFileText, expected) => {
        expect(readDjRelayUrl(createProject(envFileText), {})).toBe(expected);
    });

    it('prefers the environment to the file', () => {
        const projectRoot = createProject('DJ_RELAY_URL=https://file.example');

        expect(readDjRelayUrl(projectRoot, { DJ_RELAY_URL: 'https://ci.example' })).toBe(
            'https://ci.example',
        );
    });
});

describe('assertReleaseRelayUrl', () => {
    it.each(['', 'https://dj.example', 'https://dj.example:8443/foyer'])('accepts %j', url => {
        expect(() => assertReleaseRelayUrl(url)).not.toThrow();
    });

    it.each(['http://dj.example', 'dj.example', 'https://', 'https://dj.example '])(
        'rejects %j',
        url => {
            expect(() => assertReleaseRelayUrl(url)).toThrow(`received "${url}"`);
        },
    );
});
