import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { modelConfig } from '../config/model.config';
import { PlaylistGenerator } from '../playlist-generator/playlist-generator';
import { OpenAiPlaylistGenerator } from './openai-playlist-generator';

@Module({
    imports: [ConfigModule.forFeature(modelConfig)],
    providers: [{ provide: PlaylistGenerator, useClass: OpenAiPlaylistGenerator }],
    exports: [PlaylistGenerator],
})
export class OpenAiModule {}
