import {
    startFakeDjRelay,
    type FakeDjRelay,
} from '../../dev/fake-servers/dj-relay/startFakeDjRelay';
import { addCleanup } from './cleanup';

/** A fake relay that is closed after the test. */
export async function startTestDjRelay(): Promise<FakeDjRelay> {
    const relay = await startFakeDjRelay();
    addCleanup(relay.close);
    return relay;
}
