import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { config } from './src/config';
import { billing } from './src/services/native/billing';
import { datePicker } from './src/services/native/datePicker';
import { documents } from './src/services/native/documents';
import { files } from './src/services/native/files';
import { imagePicker } from './src/services/native/imagePicker';
import { imageStorage } from './src/services/native/imageStorage';
import { locale } from './src/services/native/locale';
import { network } from './src/services/native/network';
import { pdf } from './src/services/native/pdf';
import { permissions } from './src/services/native/permissions';
import { printer } from './src/services/native/printer';
import { screenCapture } from './src/services/native/screenCapture';
import { secureStorage } from './src/services/native/secureStorage';
import { sharing } from './src/services/native/sharing';
import { storage } from './src/services/native/storage';

const services = {
  config,
  datePicker,
  imagePicker,
  imageStorage,
  locale,
  network,
  permissions,
  pdf,
  billing,
  documents,
  printer,
  screenCapture,
  files,
  secureStorage,
  sharing,
  storage,
};

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
