import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import type { Element } from '@xmldom/xmldom';
import {
    APPLICATION_ID,
    findAll,
    FONT_DIRECTORY,
    listFiles,
    listFontNames,
    readAppVersion,
    readBytes,
    readText,
    readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const manifest = readXml(MANIFEST_PATH);
const appGradle = readText('android/app/build.gradle');
const resourceXmlPaths = listFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/);
const kotlinPaths = listFiles(`${MAIN_DIRECTORY}/java`, /\.kt$/);

function getElements(tagName: string): Element[] {
    return [...manifest.getElementsByTagName(tagName)];
}

function getAttribute(tagName: string, attributeName: string): string | null | undefined {
    return getElements(tagName)[0]?.getAttribute(`android:${attributeName}`);
}

function listPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
    return getElements('uses-permission')
        .filter(element => (element.getAttribute('tools:node') === 'remove') === isRemoved)
        .map(element =>
            String(element.getAttribute('android:name')).replace('android.permission.', ''),
        )
        .sort();
}

/** Each resource as `type/name`. */
function listResources(): string[] {
    return listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).flatMap(filePath => {
        const [type] = path.basename(path.dirname(filePath)).split('-');
        if (type !== 'values') {
            return `${type}/${path.parse(filePath).name}`;
        }
        const entries = [...readXml(filePath).getElementsByTagName('*')];
        return entries.map(entry => `${entry.tagName}/${entry.getAttribute('name')}`);
    });
}

test('Android: the id and the version are those of the app', () => {
    assert.deepEqual(findAll(appGradle, /(?:namespace|applicationId) "(.+)"/g), [
        APPLICATION_ID,
        APPLICATION_ID,
    ]);
    assert.deepEqual(findAll(appGradle, /versionName "(.+)"/g), [readAppVersion()]);
});

test('Android: every resource file is well-formed XML', () => {
    resourceXmlPaths.forEach(filePath => assert.doesNotThrow(() => readXml(filePath), filePath));
});

test('Android: every referenced resource exists', () => {
    const xml = [MANIFEST_PATH, ...resourceXmlPaths].map(readText).join('\n');
    const kotlin = kotlinPaths.map(readText).join('\n');
    const references = [
        ...findAll(xml, /[">]@(\w+\/\w+)/g),
        ...findAll(kotlin, /\bR\.(\w+\.\w+)/g).map(reference => reference.replace('.', '/')),
    ];
    const resources = listResources();

    // The abc_ drawables belong to AppCompat.
    const missing = references.filter(name => !resources.includes(name) && !name.includes('/abc_'));

    assert.deepEqual(missing, []);
});

test('Android: every class in the manifest has a source file', () => {
    for (const tagName of ['application', 'activity', 'service']) {
        const className = `${APPLICATION_ID}${getAttribute(tagName, 'name')}`;
        const filePath = `${MAIN_DIRECTORY}/java/${className.replaceAll('.', '/')}.kt`;
        assert.ok(kotlinPaths.includes(filePath), `${filePath} does not exist`);
    }
});

test('Android: the fonts equal those in src/assets', () => {
    const assetDirectory = `${MAIN_DIRECTORY}/assets/fonts`;

    assert.deepEqual(listFontNames(assetDirectory), listFontNames());
    for (const name of listFontNames()) {
        const isEqual = readBytes(`${assetDirectory}/${name}`).equals(
            readBytes(`${FONT_DIRECTORY}/${name}`),
        );
        assert.ok(isEqual, `${assetDirectory}/${name} differs from its source`);
    }
});

test('Android: the app requests only the permissions of playback', () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'WAKE_LOCK',
    ]);
});

test('Android: the unused permissions of libraries are removed', () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), [
        'ACCESS_WIFI_STATE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
    ]);
});

test('Android: the install referrer is excluded', () => {
    assert.match(appGradle, /exclude group: "com\.android\.installreferrer"/);
});

test('Android: no data is backed up', () => {
    assert.equal(getAttribute('application', 'allowBackup'), 'false');
    assert.equal(getAttribute('application', 'dataExtractionRules'), '@xml/data_extraction_rules');
});

test('Android: release builds allow plain HTTP', () => {
    const config = readXml(`${MAIN_DIRECTORY}/res/xml/network_security_config.xml`);
    const [baseConfig] = config.getElementsByTagName('base-config');

    assert.equal(
        getAttribute('application', 'networkSecurityConfig'),
        '@xml/network_security_config',
    );
    assert.equal(baseConfig?.getAttribute('cleartextTrafficPermitted'), 'true');
});

test('Android: playback can continue outside the app', () => {
    assert.equal(getAttribute('activity', 'supportsPictureInPicture'), 'true');
    assert.equal(getAttribute('service', 'foregroundServiceType'), 'mediaPlayback');
});

test('Android: the Media3 version is the one that react-native-video is written for', () => {
    const libraryProperties = readText('node_modules/react-native-video/android/gradle.properties');

    assert.deepEqual(
        findAll(readText('android/build.gradle'), /media3Version = "(.+)"/g),
        findAll(libraryProperties, /media3Version=(.+)/g),
    );
});
