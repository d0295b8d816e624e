// Checks both phone projects as far as is possible without the Android SDK and Xcode.
import {
  checkAndroidPermissions,
  checkAndroidResources,
} from './native/android.mjs';
import { checkBillingModule } from './native/appModules.mjs';
import {
  checkInfoPlistTranslations,
  checkXcodeProject,
} from './native/ios.mjs';
import { checkAutolinking, checkCodegen } from './native/libraries.mjs';
import { checkSyntax } from './native/syntax.mjs';

const CHECKS = {
  syntax: checkSyntax,
  'Android resources': checkAndroidResources,
  'Android permissions': checkAndroidPermissions,
  'Xcode project': checkXcodeProject,
  'Info.plist translations': checkInfoPlistTranslations,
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
