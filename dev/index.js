// The entry point of debug builds: the phone's real services, with a fake store.
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { createFakeBilling } from './billing.fake';

const services = { ...createNativeServices(), billing: createFakeBilling() };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
