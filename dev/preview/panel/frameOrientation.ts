/** Rotates the phone frame around the app, if there is one. Returns the function that undoes it. */
export function requestFrameOrientation(): () => void {
    frameElement?.classList.add('landscape');
    return () => frameElement?.classList.remove('landscape');
}
