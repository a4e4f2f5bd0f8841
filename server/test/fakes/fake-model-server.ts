import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from '../support/listen-on-loopback';

export type ModelReply =
    | { type: 'completion'; content: string; finishReason?: 'stop' | 'length' }
    | { type: 'refusal' }
    | { type: 'raw'; status: number; body: string }
    | { type: 'stalledBody' };

interface RecordedRequest {
    path: string | undefined;
    headers: IncomingHttpHeaders;
    body: unknown;
}

function formatCompletion(message: object, finishReason = 'stop'): string {
    return JSON.stringify({
        id: 'completion-1',
        object: 'chat.completion',
        choices: [
            { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
        ],
    });
}

function sendReply(response: ServerResponse, reply: ModelReply): void {
    response.writeHead(reply.type === 'raw' ? reply.status : 200, {
        'Content-Type': 'application/json',
    });
    switch (reply.type) {
        case 'completion':
            response.end(
                formatCompletion({ content: reply.content, refusal: null }, reply.finishReason),
            );
            break;
        case 'refusal':
            response.end(formatCompletion({ content: null, refusal: 'I cannot help with that.' }));
            break;
        case 'raw':
            response.end(reply.body);
            break;
        case 'stalledBody':
            response.write('{"choices":[');
    }
}

/** A chat completions endpoint on loopback. */
export class FakeModelServer {
    reply: ModelReply = { type: 'completion', content: '{"rowNumbers":[3,1,2]}' };
    readonly requests: RecordedRequest[] = [];
    private readonly events = new EventEmitter();
    private readonly server = createServer((request, response) => {
        response.once('close', () => this.events.emit('responseClosed'));
        void json(request).then(body => {
            this.requests.push({ path: request.url, headers: request.headers, body });
            sendReply(response, this.reply);
            this.events.emit('request');
        });
    });

    /** Resolves with the value for MODEL_BASE_URL. */
    async start(): Promise<string> {
        return `http://127.0.0.1:${await listenOnLoopback(this.server)}/v1`;
    }

    async waitForEvent(name: 'request' | 'responseClosed'): Promise<void> {
        await once(this.events, name);
    }

    async close(): Promise<void> {
        this.server.closeAllConnections();
        await this.server[Symbol.asyncDispose]();
    }
}
