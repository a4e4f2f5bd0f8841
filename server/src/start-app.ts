import type { NestExpressApplication } from '@nestjs/platform-express';
import { MAX_BODY_BYTES } from './common/body-limit';
import { httpConfig, type HttpConfig } from './config/http.config';

/** Disables Nest's default parsers, which accept forms and limit JSON to 100 kB. */
export const APP_OPTIONS = { bodyParser: false };

/** Applies the Express settings that every entry point shares, then listens. */
export async function startApp(app: NestExpressApplication): Promise<void> {
    const { host, port, trustedProxyCount } = app.get<HttpConfig>(httpConfig.KEY);
    app.disable('x-powered-by');
    app.set('trust proxy', trustedProxyCount);
    app.useBodyParser('json', { limit: MAX_BODY_BYTES });
    await app.listen(port, host);
}
