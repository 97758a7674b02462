import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { API_URL } from '../addresses';
import { createPreviewServices } from './services';

const services = createPreviewServices(API_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
