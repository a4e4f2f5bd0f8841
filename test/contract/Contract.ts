import type { ConnectedClient } from './connectClient';
import type { ContractTarget } from './ContractTarget';
import type { DiscoveredItems } from './discoverItems';

export interface Contract extends ConnectedClient, DiscoveredItems {
    target: ContractTarget;
}

/** Available inside tests and hooks only. */
export type GetContract = () => Contract;
