import type { LyricDto, LyricLine } from '@jellyfin/sdk/lib/generated-client/models';
import type { LyricsDocument } from '@/domain/playback';
import { resolveUnlessNotFound } from '../MediaServerError';
import { mapRows, readRecord, readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { formatPath } from './requestItems';
import { readTicksAsMs } from './units';

export function mapLyrics(body: unknown): LyricsDocument | null {
    const lines = mapRows(readRecord<LyricDto>(body).Lyrics, row => {
        const line = readRecord<LyricLine>(row);
        return { text: readString(line.Text) ?? '', startMs: readTicksAsMs(line.Start) };
    });
    return lines.some(({ text }) => text !== '') ? { format: 'lines', lines } : null;
}

export async function getLyrics(
    connection: ServerConnection,
    trackId: string,
): Promise<LyricsDocument | null> {
    const path = formatPath`/Audio/${trackId}/Lyrics`;
    return mapLyrics(await resolveUnlessNotFound(connection.request({ path })));
}
