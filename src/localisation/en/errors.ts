/** One sentence for each kind of `MediaServerError`. */
export const errors = {
    unreachable: 'Check that the server is on and that this phone is connected.',
    cancelled: 'That was canceled.',
    unauthorized: 'Sign in to this server again.',
    forbidden: 'Your account on this server isn’t allowed to do that.',
    notFound: 'This is no longer on the server.',
    rateLimited: 'The server is busy. Try again in a moment.',
    badRequest: 'The server didn’t accept the request.',
    serverError: 'The server had a problem. Try again in a moment.',
    serverStarting: 'The server is starting up. Try again in a moment.',
    invalidResponse: 'The server’s reply couldn’t be read. This network may need you to sign in.',
    tokenStorageFailed: 'This phone’s secure storage isn’t available. Unlock it and try again.',
    remotePlaybackNotEntitled:
        'Plex needs a Plex Pass or a Remote Watch Pass to play video away from home.',
    dolbyVisionRefused:
        'This phone can’t show this Dolby Vision file, and the server can’t convert it.',
    conversionForbidden:
        'This file has to be converted, and your account on this server isn’t allowed to.',
    playbackRefused: 'The server refused to play this file.',
};
