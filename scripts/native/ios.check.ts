import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'plist';
import {
    APPLICATION_ID,
    findAll,
    FONT_DIRECTORY,
    listFiles,
    listFontNames,
    readAppVersion,
    readText,
} from './projectFiles';

interface ProjectObject {
    isa: string;
    files?: string[];
    fileRef?: string;
    path?: string;
    buildSettings?: Record<string, string>;
}

/** The format has no schema, so the caller names the keys that it reads. */
function readPlist<Content>(filePath: string): Content {
    return parse(readText(filePath)) as Content;
}

const PROJECT_PATH = 'ios/Foyer.xcodeproj/project.pbxproj';
const { objects } = readPlist<{ objects: Record<string, ProjectObject> }>(PROJECT_PATH);
const info = readPlist<Record<string, unknown>>('ios/Foyer/Info.plist');

function listPhaseFiles(phaseType: string): string[] {
    const phase = Object.values(objects).find(object => object.isa === phaseType);
    return (phase?.files ?? [])
        .map(buildFileId => objects[objects[buildFileId]?.fileRef ?? '']?.path ?? '')
        .map(filePath => path.posix.join('ios', filePath))
        .sort();
}

/** The values of the Debug and Release configurations. */
function listBuildSetting(name: string): string[] {
    return Object.values(objects).flatMap(object => object.buildSettings?.[name] ?? []);
}

test('iOS: the id and the version are those of the app', () => {
    assert.deepEqual(listBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'), [
        APPLICATION_ID,
        APPLICATION_ID,
    ]);
    assert.deepEqual(listBuildSetting('MARKETING_VERSION'), [readAppVersion(), readAppVersion()]);
});

test('iOS: every id in the project refers to an object', () => {
    const ids = findAll(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g);

    assert.deepEqual(
        ids.filter(id => !(id in objects)),
        [],
    );
});

test('iOS: every source file is compiled', () => {
    assert.deepEqual(
        listPhaseFiles('PBXSourcesBuildPhase'),
        listFiles('ios/Foyer', /\.(swift|mm?)$/),
    );
});

test('iOS: every resource and font is copied', () => {
    const resources = listFiles('ios/Foyer', /\.(xcassets|xcprivacy)$/);

    assert.deepEqual(listPhaseFiles('PBXResourcesBuildPhase'), [
        ...resources,
        ...listFiles(FONT_DIRECTORY, /\.ttf$/),
    ]);
});

test('iOS: every font is declared', () => {
    assert.deepEqual(info.UIAppFonts, listFontNames());
});

// Objective-C++ does not link the frameworks that it imports.
test('iOS: every media framework that a module imports is linked', () => {
    const source = listFiles('ios/Foyer', /\.mm$/).map(readText).join('\n');
    const linked = listPhaseFiles('PBXFrameworksBuildPhase').map(file => path.parse(file).name);
    const imported = findAll(source, /#import <(?!FoyerSpecs|React|UIKit)(\w+)\//g);

    assert.deepEqual(
        imported.filter(name => !linked.includes(name)),
        [],
    );
});

test('iOS: the asset catalog lists exactly its images', () => {
    const catalog = 'ios/Foyer/Images.xcassets';
    const listed = listFiles(catalog, /Contents\.json$/).flatMap(filePath => {
        const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
            readText(filePath),
        );
        const names = images.flatMap(image => image.filename ?? []);
        return names.map(name => `${path.posix.dirname(filePath)}/${name}`);
    });

    assert.deepEqual(listed.sort(), listFiles(catalog, /\.png$/));
});

test('iOS: the scene manifest names the scene delegate', () => {
    assert.match(JSON.stringify(info.UIApplicationSceneManifest), /\)\.SceneDelegate"/);
    assert.match(readText('ios/Foyer/SceneDelegate.swift'), /class SceneDelegate:/);
});

// iOS ignores NSAllowsArbitraryLoads beside most other keys.
test('iOS: plain HTTP is allowed', () => {
    assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
});

test('iOS: the local network is the only permission', () => {
    const purposeKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

    assert.deepEqual(purposeKeys, ['NSLocalNetworkUsageDescription']);
});

test('iOS: audio is the only background mode', () => {
    assert.deepEqual(info.UIBackgroundModes, ['audio']);
});

test('iOS: the player can rotate to landscape', () => {
    assert.match(String(info.UISupportedInterfaceOrientations), /LandscapeLeft.*LandscapeRight/);
});

test('iOS: the privacy manifest declares no tracking', () => {
    const privacy = readPlist<Record<string, unknown>>('ios/Foyer/PrivacyInfo.xcprivacy');

    assert.equal(privacy.NSPrivacyTracking, false);
});
