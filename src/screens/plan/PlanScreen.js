import { FREE_MEMBER_LIMIT } from '@dawnstall/domain/plans';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanQuery } from '../../api/plan';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { LegalLinks } from '../../components/LegalLinks';
import { Notice } from '../../components/Notice';
import { setOverlaysSuspended } from '../../components/overlays/overlayStore';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { useBusiness, useCapability } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatError } from '../../utils/formatError';
import { CurrentPlanCard } from './CurrentPlanCard';
import { ManagementFooter, NoticeFooter, PurchaseFooter } from './PlanFooters';
import { ProOfferCard } from './ProOfferCard';
import { usePlanPurchase } from './usePlanPurchase';

function useWarning(plan, refusal) {
  const { t } = useTranslation();
  const business = useBusiness();
  if (plan.planTier === 'pro') {
    const date = formatInstant(plan.planExpiresAt, business, 'monthDay');
    return (
      plan.subscription?.status === 'grace' && t('plan.graceMessage', { date })
    );
  }
  if (business.isReadOnly) {
    return t('plan.readOnly.message');
  }
  return refusal
    ? formatError(refusal)
    : plan.memberCount > FREE_MEMBER_LIMIT && t('plan.expiredMessage');
}

/** Both stores require the renewal terms and these links beside the offer. */
function SubscriptionTerms() {
  const { t } = useTranslation();
  const { billing } = useServices();
  return (
    <Column>
      <Caption align="center">
        {t('plan.renewalTerms', { store: t(`plan.stores.${billing.store}`) })}
      </Caption>
      <LegalLinks />
    </Column>
  );
}

function PlanContent({ plan, refusal, onUpgrade }) {
  const { t } = useTranslation();
  const canBuy = useCapability('manageBusiness');
  const checkout = usePlanPurchase(plan, { onUpgrade });
  const warning = useWarning(plan, refusal);
  const isFree = plan.planTier === 'free';
  const OwnerFooter = isFree ? PurchaseFooter : ManagementFooter;
  return (
    <>
      <ScreenContent canRefresh>
        {warning && <Notice tone="warning" message={warning} />}
        <CurrentPlanCard plan={plan} />
        <ProOfferCard />
        {canBuy && isFree && <SubscriptionTerms />}
      </ScreenContent>
      {canBuy ? (
        <OwnerFooter plan={plan} checkout={checkout} />
      ) : (
        <NoticeFooter message={t('plan.ownerOnly')} />
      )}
    </>
  );
}

/** With a `refusal` param (`{ code, details }`), it gives that reason and closes after an upgrade. */
export function PlanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePlanQuery({ staleTime: 0 });
  const refusal = route.params?.refusal;

  // The refused form may be a sheet, which would otherwise cover this screen.
  useEffect(() => {
    setOverlaysSuspended(true);
    return () => setOverlaysSuspended(false);
  }, []);

  function returnToForm() {
    if (refusal && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <StackHeader title={t('plan.title')} />
      <QueryView query={query}>
        {plan => (
          <PlanContent plan={plan} refusal={refusal} onUpgrade={returnToForm} />
        )}
      </QueryView>
    </Screen>
  );
}
