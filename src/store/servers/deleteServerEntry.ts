import type { PayloadAction } from '@reduxjs/toolkit';

/** The `serverRemoved` case of a slice that holds its data in `byServerId`. */
export function deleteServerEntry(
    state: { byServerId: Record<string, unknown> },
    { payload: serverId }: PayloadAction<string>,
): void {
    Reflect.deleteProperty(state.byServerId, serverId);
}
