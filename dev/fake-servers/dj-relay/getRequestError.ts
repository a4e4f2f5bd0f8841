import Ajv from 'ajv';
import { components } from '../../../server/openapi.json';

const ajv = new Ajv({ keywords: ['components'] });
const validateRequest = ajv.compile({
    components,
    $ref: '#/components/schemas/BuildPlaylistRequestDto',
});

/** Validates a body against the relay's OpenAPI document. Null means that it is valid. */
export function getRequestError(body: unknown): string | null {
    return validateRequest(body) ? null : ajv.errorsText(validateRequest.errors);
}
