import { Injectable } from '@nestjs/common';
import { PlaylistGenerator, type PlaylistRequest } from '../playlist-generator/playlist-generator';
import { RateLimitService } from '../rate-limit/rate-limit.service';
import type { BuildPlaylistResponseDto } from './dto/build-playlist-response.dto';

@Injectable()
export class DjService {
    constructor(
        private readonly rateLimitService: RateLimitService,
        private readonly generator: PlaylistGenerator,
    ) {}

    async buildPlaylist(
        request: PlaylistRequest,
        clientAddress: string,
        signal: AbortSignal,
    ): Promise<BuildPlaylistResponseDto> {
        // A request that is refused or cancelled before the model call leaves the total unchanged.
        await this.rateLimitService.countClientRequest(clientAddress);
        signal.throwIfAborted();
        await this.rateLimitService.countModelCall();

        const generatedIds = await this.generator.generatePlaylist(request, signal);
        const requestIds = new Set(request.tracks.map(track => track.id));
        const validIds = [...new Set(generatedIds)].filter(id => requestIds.has(id));
        return { trackIds: validIds.slice(0, request.playlistLength) };
    }
}
