import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Resolves with the standard output. */
export async function runReactNativeCli(cliArguments: string[]): Promise<string> {
    const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
    const { stdout } = await promisify(execFile)(process.execPath, [cliPath, ...cliArguments], {
        cwd: PROJECT_ROOT,
    });
    return stdout;
}
