import { execFile } from 'node:child_process';
import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT, runReactNativeCli } from './runReactNativeCli';

export const PLATFORMS = ['ios', 'android'] as const;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
    bundlePath: string;
    sourceMapPath: string;
    bytecodeSizeBytes: number;
}

async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<void> {
    const relativePath = HERMESC_PATHS[process.platform];
    if (relativePath === undefined) {
        throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
    }
    const hermescPath = path.join(
        PROJECT_ROOT,
        'node_modules/hermes-compiler/hermesc',
        relativePath,
    );
    const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
    await promisify(execFile)(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
}

/** Bundles index.js and compiles it as a release build does, into build/bundles. */
export async function buildReleaseBundle(
    platform: (typeof PLATFORMS)[number],
): Promise<ReleaseBundle> {
    const outputDirectory = path.join(PROJECT_ROOT, 'build/bundles');
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    await mkdir(outputDirectory, { recursive: true });

    await runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ]);
    await compileBytecode(bundlePath, bytecodePath);

    const { size } = await stat(bytecodePath);
    return { bundlePath, sourceMapPath, bytecodeSizeBytes: size };
}
