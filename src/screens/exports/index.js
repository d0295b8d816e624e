import { ExportScreen } from './ExportScreen';

export const exportScreens = { Export: ExportScreen };
