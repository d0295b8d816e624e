import { PriceListScreen } from './PriceListScreen';

export const priceScreens = { PriceList: PriceListScreen };
