import type { DemoItemReference } from '../../demo-library/items';
import type { DemoLibrary } from '../../demo-library/model';
import type { TestLogin } from '../../testLogins';
import type { FakeServer, ListenOptions } from './startFakeServer';
import type { UserState } from './UserState';

export interface FakeMediaServerOptions extends ListenOptions {
    /** Defaults to `createDemoLibrary()`. */
    library?: DemoLibrary;
    name?: string;
}

/** What the fake Jellyfin and the fake Plex have in common, for tests that run against both. */
export interface FakeMediaServer extends FakeServer {
    name: string;
    library: DemoLibrary;
    getUser(login: TestLogin): UserState;
    /** The id that this server's API gives the item. */
    getItemId(reference: DemoItemReference): string;
    /** The number of transcodes that have started and that the client has not stopped. */
    getOpenTranscodeCount(): number;
}
