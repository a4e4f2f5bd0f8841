import { join } from 'node:path';

/** The absolute path of an artwork or media file of the model. */
export function resolveDemoFile(file: string): string {
    return join(__dirname, file);
}
