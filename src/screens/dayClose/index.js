import { DayCloseDetailScreen } from './DayCloseDetailScreen';
import { DayCloseHistoryScreen } from './DayCloseHistoryScreen';
import { DayCloseScreen } from './DayCloseScreen';

export const dayCloseScreens = {
  DayClose: DayCloseScreen,
  DayCloseDetail: DayCloseDetailScreen,
  DayCloseHistory: DayCloseHistoryScreen,
};
