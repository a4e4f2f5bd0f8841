export function useMiniPlayerInset(): number {
    return 0;
}
