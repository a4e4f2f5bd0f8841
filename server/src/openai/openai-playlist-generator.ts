import {
    BadGatewayException,
    GatewayTimeoutException,
    Inject,
    Injectable,
    Logger,
} from '@nestjs/common';
import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import { describeError } from '../common/describe-error';
import { modelConfig, type ModelConfig } from '../config/model.config';
import type { PlaylistGenerator, PlaylistRequest } from '../playlist-generator/playlist-generator';
import { createModelInput, SYSTEM_MESSAGE } from './model-input';

const RESPONSE_FORMAT = zodResponseFormat(z.object({ rowNumbers: z.array(z.int()) }), 'playlist');

/** Calls the chat completions API of any OpenAI-compatible endpoint. */
@Injectable()
export class OpenAiPlaylistGenerator implements PlaylistGenerator {
    private readonly logger = new Logger(OpenAiPlaylistGenerator.name);
    private readonly client: OpenAI;

    constructor(@Inject(modelConfig.KEY) private readonly config: ModelConfig) {
        this.client = new OpenAI({
            baseURL: config.baseUrl,
            apiKey: config.apiKey,
            maxRetries: 0,
            // The defaults come from OPENAI_* variables, and the debug level logs request bodies.
            organization: null,
            project: null,
            logLevel: 'off',
        });
    }

    async generatePlaylist(request: PlaylistRequest, signal: AbortSignal): Promise<string[]> {
        const { userMessage, trackIds } = createModelInput(request, this.config.maxInputBytes);
        const rowNumbers = await this.requestRowNumbers(userMessage, signal);
        if (rowNumbers === undefined) {
            throw new BadGatewayException('The model refused the request');
        }
        return rowNumbers.flatMap(rowNumber => trackIds[rowNumber - 1] ?? []);
    }

    private async requestRowNumbers(
        userMessage: string,
        signal: AbortSignal,
    ): Promise<number[] | undefined> {
        const { name, maxOutputTokens, timeoutMs } = this.config;
        // The client's own `timeout` option ends when the headers arrive, so it misses a stalled body.
        const timeoutSignal = AbortSignal.timeout(timeoutMs);
        try {
            const { choices } = await this.client.chat.completions.parse(
                {
                    model: name,
                    max_completion_tokens: maxOutputTokens,
                    response_format: RESPONSE_FORMAT,
                    messages: [
                        { role: 'system', content: SYSTEM_MESSAGE },
                        { role: 'user', content: userMessage },
                    ],
                },
                { signal: AbortSignal.any([signal, timeoutSignal]) },
            );
            return choices[0]?.message.parsed?.rowNumbers;
        } catch (error) {
            signal.throwIfAborted();
            if (timeoutSignal.aborted) {
                this.logger.warn(`The model call exceeded MODEL_TIMEOUT_MS (${timeoutMs})`);
                throw new GatewayTimeoutException(
                    `The model did not respond within ${timeoutMs} ms`,
                );
            }
            this.logger.warn(`The model call failed: ${describeError(error)}`);
            throw new BadGatewayException('The model returned no valid playlist');
        }
    }
}
