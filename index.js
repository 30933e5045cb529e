import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDependencies } from './src/platform/native/dependencies';

const dependencies = createNativeDependencies();

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
