/** Thrown by a route to end the request with `status`. */
export class HttpError extends Error {
    constructor(
        readonly status: number,
        message = `Status ${status}`,
    ) {
        super(message);
    }
}
