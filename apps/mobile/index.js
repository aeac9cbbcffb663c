// The polyfills must be installed before any other module is evaluated.
import './src/platform/native/polyfills';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';
import { createServices } from './src/services';

// This file also runs when a push starts the app without a screen. Creating the platform registers
// the background task, and the task and the screens share these services.
const services = createServices(createNativePlatform());

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
