import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resolveDemoFile } from '../resolveDemoFile';
import { generateLogo } from './generateLogo';
import { generateMusic } from './generateMusic';
import { generateVideos } from './generateVideos';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'foyer-media-'));
try {
    mkdirSync(resolveDemoFile('media'), { recursive: true });
    generateLogo();
    generateMusic();
    generateVideos(temporaryDirectory);
} finally {
    rmSync(temporaryDirectory, { recursive: true });
}
