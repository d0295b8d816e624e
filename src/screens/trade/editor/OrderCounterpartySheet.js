import { orderBy, partition } from 'es-toolkit';
import Sprout from 'lucide-react-native/icons/sprout';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByRank, useSaleRankingsQuery } from '../../../api/suggestions';
import { IconAvatar } from '../../../components/Avatar';
import { CounterpartyRow } from '../../../components/counterparties/CounterpartyRow';
import { NewCounterpartySheet } from '../../../components/counterparties/NewCounterpartySheet';
import { ListRow } from '../../../components/lists/ListRow';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { useEditorCounterpartiesQuery } from './editorQueries';
import { NO_SUPPLIER, pickCounterpartyFields } from './orderDraft';

function listChoices(counterparties, firstChoices) {
  const [walkIns, others] = partition(
    counterparties.filter(counterparty => !counterparty.archived),
    counterparty => counterparty.isWalkIn,
  );
  return [...(firstChoices ?? walkIns), ...others];
}

const SELECTORS_BY_DIRECTION = {
  sale: (counterparties, rankedIds) =>
    listChoices(sortByRank(counterparties, rankedIds)),
  purchase: counterparties =>
    listChoices(orderBy(counterparties, ['payableCents'], ['desc']), [
      NO_SUPPLIER,
    ]),
};

function OrderCounterpartySheet({ direction, requiresSupplier, onClose }) {
  const { t } = useTranslation();
  const [title, addLabel] =
    direction === 'sale'
      ? [t('sale.chooseCustomer'), t('sale.addCustomer')]
      : [t('purchases.chooseSupplier'), t('purchases.addSupplier')];
  const rankedIds = useSaleRankingsQuery().data?.counterpartyIds;
  const selectRecords = useCallback(
    counterparties =>
      SELECTORS_BY_DIRECTION[direction](counterparties, rankedIds).filter(
        choice => !requiresSupplier || choice !== NO_SUPPLIER,
      ),
    [direction, rankedIds, requiresSupplier],
  );

  async function addCounterparty(name) {
    const counterparty = await openOverlay(NewCounterpartySheet, {
      title: addLabel,
      name,
    });
    if (counterparty) {
      onClose(counterparty);
    }
  }

  function renderChoice(choice) {
    return choice === NO_SUPPLIER ? (
      <ListRow
        leading={<IconAvatar icon={Sprout} tone="success" />}
        title={t('purchases.ownStock')}
        caption={t('purchases.ownStockHint')}
        onPress={() => onClose(choice)}
      />
    ) : (
      <CounterpartyRow counterparty={choice} onPress={() => onClose(choice)} />
    );
  }

  return (
    <PickerSheet
      title={title}
      searchLabel={t('counterparties.search')}
      query={useEditorCounterpartiesQuery()}
      selectRecords={selectRecords}
      renderRecord={renderChoice}
      action={{ label: addLabel, onPress: addCounterparty }}
      onClose={onClose}
    />
  );
}

/**
 * Sets the draft's counterparty to a chosen or added one. A purchase may choose `NO_SUPPLIER`,
 * unless `options.requiresSupplier`.
 */
export async function pickCounterparty({ direction, updateDraft }, options) {
  const selection = await openOverlay(OrderCounterpartySheet, {
    direction,
    ...options,
  });
  if (selection) {
    updateDraft({ counterparty: pickCounterpartyFields(selection) });
  }
}
