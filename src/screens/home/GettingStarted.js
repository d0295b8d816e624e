import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConsignedLotsQuery } from '../../api/consignments';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CardHeading } from '../../components/Tabs';
import { useBusiness, useCanWrite, useCapability } from '../../store/session';
import { ActionItemList } from './ActionItemList';
import { LinkCard } from './LinkCard';
import {
  APPOINTMENTS_LINK,
  CLERK_LINKS,
  CONSIGNMENTS_LINK,
  OPENING_BALANCES_LINK,
  useRoleLayout,
} from './roleLayouts';

export function GettingStarted({ actionItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useBusiness();
  const canViewFinance = useCapability('viewFinance');
  const { shortcuts, setupLinks } = useRoleLayout();
  const canWrite = useCanWrite();
  const canManageRecords = useCapability('manageRecords');
  const hasConsignedLots = useConsignedLotsQuery().data?.length > 0;
  const [mainAction] = shortcuts;
  const [productsLink, counterpartiesLink] = setupLinks;
  return (
    <>
      {actionItems.length > 0 && (
        <Card isPadded={false}>
          <CardHeading
            title={t('home.actionItems.titleWithCount', {
              itemCount: actionItems.length,
            })}
          />
          <ActionItemList items={actionItems} />
        </Card>
      )}
      <Card isPadded={false}>
        <EmptyState
          illustration="stall"
          title={t('home.emptyTitle')}
          message={t(`home.emptyMessages.${role}`)}
          action={
            canWrite && {
              label: t(mainAction.labelKey),
              onPress: () =>
                navigation.navigate(mainAction.routeName, mainAction.params),
            }
          }
        />
      </Card>
      <LinkCard
        links={[
          productsLink,
          canManageRecords && OPENING_BALANCES_LINK,
          counterpartiesLink,
          role === 'supplier' && APPOINTMENTS_LINK,
          role === 'distributor' && !hasConsignedLots && CONSIGNMENTS_LINK,
        ].filter(Boolean)}
      />
      {!canViewFinance && <LinkCard links={CLERK_LINKS} />}
    </>
  );
}
