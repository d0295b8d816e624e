import { ImportFormScreen } from './ImportFormScreen';

export const importScreens = { ImportForm: ImportFormScreen };
