// Checks both phone projects as far as is possible without the Android SDK and Xcode.
import {
  checkAndroidDataProtection,
  checkAndroidPermissions,
  checkAndroidResources,
} from './native/android.mjs';
import { checkBillingModule } from './native/appModules.mjs';
import {
  checkInfoPlistTranslations,
  checkIosIcon,
  checkTransportSecurity,
  checkXcodeProject,
} from './native/ios.mjs';
import { checkAutolinking, checkCodegen } from './native/libraries.mjs';
import { checkSyntax } from './native/syntax.mjs';

const CHECKS = {
  syntax: checkSyntax,
  'Android resources': checkAndroidResources,
  'Android permissions': checkAndroidPermissions,
  'Android data protection': checkAndroidDataProtection,
  'Xcode project': checkXcodeProject,
  'Info.plist translations': checkInfoPlistTranslations,
  'iOS transport security': checkTransportSecurity,
  'iOS icon': checkIosIcon,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'billing module': checkBillingModule,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck();
    console.log(`${name}: ok`);
  } catch (error) {
    console.error(`${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
