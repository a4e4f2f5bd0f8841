/** Gives the class and the status or code. It omits the message, which can quote a request. */
export function describeError(error: unknown): string {
    if (typeof error !== 'object' || error === null) {
        return typeof error;
    }
    const status = 'status' in error ? error.status : undefined;
    const code = status ?? ('code' in error ? error.code : undefined);
    const hasCode = typeof code === 'string' || typeof code === 'number';
    return hasCode ? `${error.constructor.name} (${code})` : error.constructor.name;
}
