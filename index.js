import { DJ_RELAY_URL } from '@env';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { DEFAULT_TIMEOUTS } from './src/AppConfig';
import { createApp } from './src/createApp';
import { createNativeServices } from './src/platform/native/createNativeServices';

const App = createApp(createNativeServices(), {
    djRelayUrl: DJ_RELAY_URL ?? null,
    plexUrls: { accountApi: 'https://plex.tv', signInPage: 'https://app.plex.tv/auth' },
    timeouts: DEFAULT_TIMEOUTS,
});

AppRegistry.registerComponent(name, () => App);
