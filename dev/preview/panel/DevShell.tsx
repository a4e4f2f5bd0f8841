export function DevShell() {
    return null;
}
