import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { TEST_LOGINS } from '../dev/testLogins';
import { buildReleaseBundle, PLATFORMS, type ReleaseBundle } from './buildReleaseBundle';
import { PROJECT_ROOT } from './runReactNativeCli';

const ALLOWED_SOURCE = /^(index\.js$|app\.json$|src\/|node_modules\/|__prelude__$|require-)/;
const FORBIDDEN_SOURCE = /node_modules\/(react-native-web|react-dom)\/|^src\/.*\.test\.tsx?$/;

async function findForbiddenSources({ sourceMapPath }: ReleaseBundle): Promise<string[]> {
    const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    return sources
        .map(source => path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)))
        .map(source => source.replaceAll(path.sep, '/'))
        .filter(source => !ALLOWED_SOURCE.test(source) || FORBIDDEN_SOURCE.test(source));
}

async function findTestLogins({ bundlePath }: ReleaseBundle): Promise<string[]> {
    const code = await readFile(bundlePath, 'utf8');
    return Object.values(TEST_LOGINS)
        .filter(({ password }) => password !== '' && code.includes(password))
        .map(({ username }) => `the test login ${username}`);
}

async function checkBundles(): Promise<void> {
    for (const platform of PLATFORMS) {
        const bundle = await buildReleaseBundle(platform);
        const findings = [
            ...(await findForbiddenSources(bundle)),
            ...(await findTestLogins(bundle)),
        ];
        if (findings.length > 0) {
            throw new Error(`The ${platform} release bundle contains ${findings.join(', ')}`);
        }
        const sizeMegabytes = (bundle.bytecodeSizeBytes / 1_000_000).toFixed(2);
        console.log(`${platform}: ${sizeMegabytes} MB of Hermes bytecode`);
    }
}

checkBundles().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
