import type { KeyValueStorage, TokenStorage } from '@/platform/PlatformServices';

export interface MemoryStorage extends KeyValueStorage {
    rows: Map<string, string>;
}

export interface MemoryTokenStorage extends TokenStorage {
    tokens: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
    const rows = new Map<string, string>();
    return {
        rows,
        getItem: async key => rows.get(key) ?? null,
        setItem: async (key, value) => void rows.set(key, value),
        removeItem: async key => void rows.delete(key),
        getAllKeys: async () => [...rows.keys()],
        getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
        removeMany: async keys => keys.forEach(key => rows.delete(key)),
    };
}

export function createMemoryTokenStorage(): MemoryTokenStorage {
    const { rows, getItem, setItem, removeItem, getAllKeys } = createMemoryStorage();
    return {
        tokens: rows,
        getToken: getItem,
        setToken: setItem,
        deleteToken: removeItem,
        getTokenRefs: getAllKeys,
    };
}
