import { CratesScreen } from './CratesScreen';
import { CrateTypeFormScreen } from './CrateTypeFormScreen';

export const crateScreens = {
  Crates: CratesScreen,
  CrateTypeForm: CrateTypeFormScreen,
};
