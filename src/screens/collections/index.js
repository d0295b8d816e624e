import { BankAccountFormScreen } from './BankAccountFormScreen';
import { BankLinkScreen } from './BankLinkScreen';
import { CollectableOrdersScreen } from './CollectableOrdersScreen';
import { CollectionDetailScreen } from './CollectionDetailScreen';
import { CollectionsScreen } from './CollectionsScreen';
import { NewCollectionScreen } from './NewCollectionScreen';

export const collectionScreens = {
  BankAccountForm: BankAccountFormScreen,
  BankLink: BankLinkScreen,
  CollectableOrders: CollectableOrdersScreen,
  CollectionDetail: CollectionDetailScreen,
  Collections: CollectionsScreen,
  NewCollection: NewCollectionScreen,
};
