import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { config } from './src/config';
import { locale } from './src/services/native/locale';
import { network } from './src/services/native/network';
import { secureStorage } from './src/services/native/secureStorage';
import { storage } from './src/services/native/storage';

const services = { config, locale, network, secureStorage, storage };

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
