// Browser preview entry point: hands the app stand-ins for the phone's services.
import { AppRegistry } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { installPreviewControls } from './controls';
import { showSignInCodes, showTestLogins } from './panel';
import { services } from './services';
import { installTextScaling } from './textScaling';

const PHONE_INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

function PreviewApp() {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

installPreviewControls();
installTextScaling();
showSignInCodes(services.config);
showTestLogins(services.config);
AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('phone'),
});
