import { catalogueScreens } from '../screens/catalogue';
import { collectionScreens } from '../screens/collections';
import { consignmentScreens } from '../screens/consignments';
import { counterpartyScreens } from '../screens/counterparties';
import { crateScreens } from '../screens/crates';
import { creditNoteScreens } from '../screens/creditNotes';
import { dayCloseScreens } from '../screens/dayClose';
import { exportScreens } from '../screens/exports';
import { financeScreens } from '../screens/finance';
import { importScreens } from '../screens/imports';
import { marketScreens } from '../screens/market';
import { notificationScreens } from '../screens/notifications';
import { onboardingScreens } from '../screens/onboarding';
import { planScreens } from '../screens/plan';
import { priceScreens } from '../screens/prices';
import { printerScreens } from '../screens/printer';
import { profileScreens } from '../screens/profile';
import { repaymentScreens } from '../screens/repayments';
import { reportScreens } from '../screens/reports';
import { staffScreens } from '../screens/staff';
import { statementScreens } from '../screens/statements';
import { stockScreens } from '../screens/stock';
import { syncScreens } from '../screens/sync';
import { tradeScreens } from '../screens/trade';
import { verificationScreens } from '../screens/verification';
import { TabNavigator } from './TabNavigator';

/** The root stack of a signed-in member, by route name. Each feature lists its own screens. */
export const businessScreens = {
  Tabs: TabNavigator,
  ...catalogueScreens,
  ...collectionScreens,
  ...consignmentScreens,
  ...counterpartyScreens,
  ...crateScreens,
  ...creditNoteScreens,
  ...dayCloseScreens,
  ...exportScreens,
  ...financeScreens,
  ...importScreens,
  ...marketScreens,
  ...notificationScreens,
  ...onboardingScreens,
  ...planScreens,
  ...priceScreens,
  ...printerScreens,
  ...profileScreens,
  ...repaymentScreens,
  ...reportScreens,
  ...staffScreens,
  ...statementScreens,
  ...stockScreens,
  ...syncScreens,
  ...tradeScreens,
  ...verificationScreens,
};
