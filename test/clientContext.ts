import type { ClientContext } from '@/media-servers/ServerConnection';
import { TEST_DEVICE, TEST_TIMEOUTS } from './factories';

export const TEST_CLIENT_CONTEXT: ClientContext = {
    device: TEST_DEVICE,
    timeouts: TEST_TIMEOUTS,
    plexUrls: { accountApi: '', signInPage: '' },
};
