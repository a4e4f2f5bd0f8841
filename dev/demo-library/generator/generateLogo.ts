import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { LOGO_FILE } from '../demoItems';
import { resolveDemoFile } from '../resolveDemoFile';
import { runFfmpeg } from './runFfmpeg';

const FONT_PATH = join(__dirname, '../../../src/assets/fonts/Inter-Bold.ttf');
const GOLD = '0xF6C667';

/** Draws the title of `DEMO_ITEMS.movieWithLogo` on a transparent background. */
export function generateLogo(): void {
    const outputPath = resolveDemoFile(LOGO_FILE);
    const filters = [
        'color=white@0:size=720x196,format=rgba',
        `drawtext=fontfile='${FONT_PATH}':text='T H E   K E E P E R   O F':fontsize=44:fontcolor=${GOLD}:x=4:y=14`,
        `drawtext=fontfile='${FONT_PATH}':text=SKARROW:fontsize=138:fontcolor=white:x=0:y=78`,
    ];
    mkdirSync(dirname(outputPath), { recursive: true });
    runFfmpeg([
        ['-f', 'lavfi', '-i', filters.join(',')],
        ['-frames:v', 1, outputPath],
    ]);
}
