import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createPhoneServices } from './src/shared/infrastructure/native/createPhoneServices';

const services = createPhoneServices();

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
