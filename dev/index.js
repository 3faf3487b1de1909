import { AppRegistry } from 'react-native';
import App from '../App';
import { createStandIns } from './standIns';

const APP_NAME = 'Roundcall';

// The gateway serves the app and the API from one origin.
const { services } = createStandIns({ apiUrl: window.location.origin });

AppRegistry.registerComponent(APP_NAME, () => App);
AppRegistry.runApplication(APP_NAME, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
