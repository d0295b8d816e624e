import { SyncQueueScreen } from './SyncQueueScreen';

export const syncScreens = {
  SyncQueue: SyncQueueScreen,
};
