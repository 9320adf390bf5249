import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createPhoneServices } from './src/shared/infrastructure/native/createPhoneServices';

function PhoneApp() {
  // Android mounts the app again for each new activity, which can bring its own file.
  const [services] = useState(createPhoneServices);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
