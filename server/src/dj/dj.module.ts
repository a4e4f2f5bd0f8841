import { Module, type DynamicModule, type Type } from '@nestjs/common';
import { RateLimitModule } from '../rate-limit/rate-limit.module';
import { DjController } from './dj.controller';
import { DjService } from './dj.service';

@Module({ imports: [RateLimitModule], controllers: [DjController], providers: [DjService] })
export class DjModule {
    /** `generatorModule` exports a `PlaylistGenerator`. */
    static register(generatorModule: Type): DynamicModule {
        return { module: DjModule, imports: [generatorModule] };
    }
}
