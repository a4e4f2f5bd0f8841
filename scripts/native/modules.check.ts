import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { runReactNativeCli } from '../runReactNativeCli';
import { findAll, listFiles, readText } from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';
const codegenDirectory = mkdtempSync(path.join(tmpdir(), 'foyer-codegen-'));

/** `AudioOutput` for NativeAudioOutput.ts. */
const moduleNames = listFiles('src/platform/native/specs', /\.ts$/).map(filePath =>
    path.parse(filePath).name.replace('Native', ''),
);

function readFileNamed(directory: string, fileName: string): string {
    const filePath = listFiles(directory, /./).find(entry => entry.endsWith(`/${fileName}`));
    assert.ok(filePath, `${directory} has no ${fileName}`);
    return readText(filePath);
}

function removeWhitespace(text: string): string {
    return text.replace(/\s/g, '');
}

before(() =>
    runReactNativeCli([
        'codegen',
        '--path=.',
        '--platform=all',
        `--outputPath=${codegenDirectory}`,
    ]),
);

after(() => rmSync(codegenDirectory, { recursive: true }));

for (const name of moduleNames) {
    test(`${name}: the Kotlin module implements the generated methods`, () => {
        const spec = readFileNamed(`${codegenDirectory}/android`, `Native${name}Spec.java`);
        const source = readFileNamed(KOTLIN_DIRECTORY, `${name}Module.kt`);
        const methodNames = findAll(spec, /public abstract \w+ (\w+)\(/g);

        assert.notDeepEqual(methodNames, []);
        assert.deepEqual(
            methodNames.filter(method => !source.includes(`override fun ${method}(`)),
            [],
        );
    });

    test(`${name}: the Android package registers the module`, () => {
        const source = readFileNamed(KOTLIN_DIRECTORY, 'FoyerPackage.kt');

        assert.match(source, new RegExp(`Native${name}Spec.NAME to ::${name}Module`));
    });

    test(`${name}: the Objective-C++ module has the generated signatures`, () => {
        const header = readFileNamed(`${codegenDirectory}/build`, 'FoyerSpecs.h');
        const [protocol = ''] = findAll(
            header,
            new RegExp(`@protocol Native${name}Spec([^@]+)@end`, 'g'),
        );
        const signatures = findAll(protocol, /^(- [^;]+);/gm).map(removeWhitespace);
        const source = removeWhitespace(readText(`ios/Foyer/Modules/Foyer${name}.mm`));

        assert.notDeepEqual(signatures, []);
        assert.deepEqual(
            signatures.filter(signature => !source.includes(`${signature}{`)),
            [],
        );
    });

    test(`${name}: iOS registers the module`, () => {
        const providers = readFileNamed(`${codegenDirectory}/build`, 'RCTModuleProviders.mm');

        assert.match(providers, new RegExp(`@"Foyer${name}": @"Foyer${name}"`));
    });
}

test('every native library is autolinked on both platforms', async () => {
    type Platforms = { ios: object | null; android: object | null };
    const config: { dependencies: Record<string, { platforms: Platforms }> } = JSON.parse(
        await runReactNativeCli(['config']),
    );
    const podLibraries = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
        name =>
            name !== 'react-native' && listFiles(`node_modules/${name}`, /\.podspec$/).length > 0,
    );

    const linkedLibraries = Object.entries(config.dependencies)
        .filter(([, { platforms }]) => platforms.ios !== null && platforms.android !== null)
        .map(([name]) => name);

    assert.deepEqual(linkedLibraries.sort(), podLibraries.sort());
});

test('the react-native-video patch is applied', () => {
    const source = readFileNamed(
        'node_modules/react-native-video/android/src',
        'ReactExoplayerView.java',
    );

    assert.match(source, /setEnableAudioFloatOutput\(audioOnly\)/);
});
