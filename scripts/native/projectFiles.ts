import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { PROJECT_ROOT } from '../runReactNativeCli';

export const APPLICATION_ID = 'app.foyer.player';
export const FONT_DIRECTORY = 'src/assets/fonts';

// Paths are relative to the project root unless they are absolute.

export function readBytes(filePath: string): Buffer {
    return readFileSync(path.resolve(PROJECT_ROOT, filePath));
}

export function readText(filePath: string): string {
    return readBytes(filePath).toString('utf8');
}

/** Throws on malformed XML. */
export function readXml(filePath: string): Document {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(readText(filePath), 'text/xml');
}

/** The sorted paths below `directory` that match `pattern`, each starting with `directory`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
    return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
        .map(entry => `${directory}/${entry.replaceAll(path.sep, '/')}`)
        .filter(filePath => pattern.test(filePath))
        .sort();
}

export function listFontNames(directory = FONT_DIRECTORY): string[] {
    return listFiles(directory, /\.ttf$/).map(filePath => path.basename(filePath));
}

export function readAppVersion(): string {
    return JSON.parse(readText('package.json')).version;
}

/** The first capture group of every match. */
export function findAll(text: string, pattern: RegExp): string[] {
    return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
