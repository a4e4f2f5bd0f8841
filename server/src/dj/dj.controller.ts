import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiResponse } from '@nestjs/swagger';
import { DisconnectSignal } from '../common/disconnect-signal.decorator';
import { ErrorResponseDto } from '../common/error-response.dto';
import { DjService } from './dj.service';
import { BuildPlaylistRequestDto } from './dto/build-playlist-request.dto';
import { BuildPlaylistResponseDto } from './dto/build-playlist-response.dto';

@Controller('dj')
export class DjController {
    constructor(private readonly djService: DjService) {}

    @Post()
    @HttpCode(HttpStatus.OK)
    @ApiOperation({ summary: 'Select tracks that fit a prompt' })
    @ApiOkResponse({ type: BuildPlaylistResponseDto, description: 'The playlist' })
    @ApiResponse({ status: 400, type: ErrorResponseDto, description: 'The body is invalid' })
    @ApiResponse({ status: 413, type: ErrorResponseDto, description: 'The body exceeds 2 MB' })
    @ApiResponse({
        status: 429,
        type: ErrorResponseDto,
        description: 'A daily limit is reached',
        headers: {
            'Retry-After': { description: 'Seconds until it resets', schema: { type: 'integer' } },
        },
    })
    @ApiResponse({ status: 502, type: ErrorResponseDto, description: 'The model call failed' })
    @ApiResponse({ status: 503, type: ErrorResponseDto, description: 'The database is down' })
    @ApiResponse({ status: 504, type: ErrorResponseDto, description: 'The model call timed out' })
    buildPlaylist(
        @Body() request: BuildPlaylistRequestDto,
        @Ip() clientAddress: string,
        @DisconnectSignal() signal: AbortSignal,
    ): Promise<BuildPlaylistResponseDto> {
        return this.djService.buildPlaylist(request, clientAddress, signal);
    }
}
