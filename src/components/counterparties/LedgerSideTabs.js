import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../Tabs';

/** Sets the route's `side` param. The tab that `hasAllTab` adds sets it to null. */
export function LedgerSideTabs({ side, hasAllTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tabs
      options={[
        ...(hasAllTab ? [{ value: null, label: t('common.all') }] : []),
        ...Object.values(LEDGER_SIDES).map(value => ({
          value,
          label: t(`counterparties.sides.${value}.title`),
        })),
      ]}
      value={side}
      onChange={value => navigation.setParams({ side: value })}
    />
  );
}
