/** Calls `onBlocked` when the browser refuses to play before a user gesture. */
export function startPlayback(element: HTMLMediaElement, onBlocked: () => void): void {
    element.play().catch((error: DOMException) => {
        // Other rejections follow a pause, a new source, or a failure with its own error event.
        if (error.name === 'NotAllowedError') {
            onBlocked();
        }
    });
}
