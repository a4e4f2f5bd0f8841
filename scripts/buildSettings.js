const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/** The files that react-native-dotenv reads for a release, from the highest priority. */
const ENV_FILES = ['.env.production.local', '.env.local', '.env.production', '.env'];

/** The value that a release bundle gets for `DJ_RELAY_URL`, or an empty string. */
function readDjRelayUrl(projectRoot, environment) {
    const fileSettings = ENV_FILES.map(name => path.join(projectRoot, name))
        .filter(file => existsSync(file))
        .map(file => parseEnv(readFileSync(file, 'utf8')));
    return (
        [environment, ...fileSettings].find(settings => settings.DJ_RELAY_URL)?.DJ_RELAY_URL ?? ''
    );
}

function assertReleaseRelayUrl(djRelayUrl) {
    const isHttps = /^https:\/\/\S+$/i.test(djRelayUrl) && URL.canParse(djRelayUrl);
    if (djRelayUrl !== '' && !isHttps) {
        throw new Error(
            `DJ_RELAY_URL must be empty or an https:// URL in a release build; received "${djRelayUrl}"`,
        );
    }
}

module.exports = { assertReleaseRelayUrl, readDjRelayUrl };
