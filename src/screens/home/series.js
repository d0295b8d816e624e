// A series is one daily amount of the summary: `sale`, `purchase`, `expense` or `loss`.
import { sumBy } from '@dawnstall/domain/decimal';
import { useNavigation } from '@react-navigation/native';

export const WEEK_DAY_COUNT = 7;
export const DAY_COUNTS = [WEEK_DAY_COUNT, 30];

const SERIES = {
  sale: {
    fieldName: 'saleCents',
    routeName: 'Trade',
    params: { direction: 'sale' },
  },
  purchase: {
    fieldName: 'purchaseCents',
    routeName: 'Trade',
    params: { direction: 'purchase' },
  },
  expense: {
    fieldName: 'expenseCents',
    routeName: 'Finance',
    params: { kind: 'expense' },
  },
  loss: { fieldName: 'lossCents', routeName: 'Losses' },
};

export function sumSeries(series, days) {
  return sumBy(days, day => day[SERIES[series].fieldName]);
}

/** Returns `openRecords(series, days, filter)`, which lists the records that `sumSeries` counts. */
export function useOpenRecords() {
  const navigation = useNavigation();
  return (series, days, filter) =>
    navigation.navigate(SERIES[series].routeName, {
      ...SERIES[series].params,
      ...filter,
      startDate: days[0].businessDate,
      endDate: days.at(-1).businessDate,
    });
}

export function hasSales({ days, receivableCents }) {
  return receivableCents > 0 || sumSeries('sale', days) > 0;
}
