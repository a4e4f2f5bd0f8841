import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const textSchema = z.string().min(1).max(100);

const trackSchema = z
    .strictObject({
        id: textSchema,
        title: textSchema,
        artist: textSchema.optional(),
        album: textSchema.optional(),
        genre: textSchema.optional(),
        year: z.int().min(1).max(9_999).optional(),
        playCount: z.int().min(0),
    })
    .meta({ id: 'TrackSummary' });

export class BuildPlaylistRequestDto extends createZodDto(
    z.strictObject({
        prompt: z.string().trim().min(3).max(200),
        playlistLength: z.literal([10, 25, 50]),
        tracks: z
            .array(trackSchema)
            .min(1)
            .max(2_000)
            .describe('The most relevant first: the model sees as many as its input budget holds.'),
    }),
) {}
