import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class BuildPlaylistResponseDto extends createZodDto(
    z.object({
        trackIds: z
            .array(z.string())
            .describe('At most playlistLength distinct ids from the request, in playing order.'),
    }),
) {}
