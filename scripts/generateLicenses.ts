// Writes the list behind Settings → Open-source licenses: the app's dependencies, theirs, and Inter.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './runReactNativeCli';

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/assets/licenses.generated.json');

/** The dependencies of these packages are build tools or Node code, and are not in the app. */
const LEAF_PACKAGES = ['react-native', 'react-native-worklets', 'axios', 'node-webvtt'];

interface Manifest {
    license?: string;
    dependencies?: Record<string, string>;
}

interface License {
    name: string;
    licenseId: string;
    text: string;
}

function readManifest(directory: string): Manifest {
    return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function readLicenseText(filePath: string): string {
    return readFileSync(filePath, 'utf8')
        .split(/(?:\r?\n\s*){2,}/)
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n')
        .trim();
}

function collectLicenses(parentDirectory: string, licenses: Map<string, License>): void {
    for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
        const directory = [parentDirectory, PROJECT_ROOT]
            .map(base => path.join(base, 'node_modules', name))
            .find(existsSync);
        if (directory === undefined || licenses.has(name) || name.startsWith('@types/')) {
            continue;
        }
        const licenseId = readManifest(directory).license ?? 'See the license text';
        const fileName = readdirSync(directory)
            .sort()
            .find(entry => /^licen[cs]e/i.test(entry));
        const text = fileName
            ? readLicenseText(path.join(directory, fileName))
            : `https://spdx.org/licenses/${licenseId}.html`;
        licenses.set(name, { name, licenseId, text });
        if (!LEAF_PACKAGES.includes(name)) {
            collectLicenses(directory, licenses);
        }
    }
}

const fontLicenseText = readLicenseText(path.join(PROJECT_ROOT, 'src/assets/fonts/OFL.txt'));
const licenses = new Map([
    ['Inter', { name: 'Inter', licenseId: 'OFL-1.1', text: fontLicenseText }],
]);
collectLicenses(PROJECT_ROOT, licenses);

const sortedLicenses = [...licenses.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedLicenses, null, 4)}\n`);
