import type { PayloadAction } from '@reduxjs/toolkit';

/** An action on the data that a slice holds for one saved server. */
export type ServerAction<Fields> = PayloadAction<{ serverId: string } & Fields>;
