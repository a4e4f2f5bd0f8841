import { connectClient } from '../connectClient';
import type { GetContract } from '../Contract';

export function describeSession(getContract: GetContract): void {
    it('keeps another device signed in after signing out', async () => {
        const { client, target, movieLibrary } = getContract();
        const otherDevice = await connectClient(target);

        await otherDevice.client.signOut();

        expect(await client.library.getLibraries()).toContainEqual(movieLibrary);
    });
}
