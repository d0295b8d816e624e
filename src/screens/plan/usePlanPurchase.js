import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { checkHealth } from '../../api/health';
import { showError, showMessage } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useBusiness, useCapability } from '../../store/session';
import { deliverReceipt } from '../../sync/planSync';

/** Returns the store's `product` with the `purchase` and `restoration` actions. */
export function usePlanPurchase(plan, { onUpgrade }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const businessId = useBusiness().id;
  const canBuy = useCapability('manageBusiness');
  const isStoreConfigured = plan.stores.includes(billing.store);
  const productQuery = useQuery({
    queryKey: ['storeProduct'],
    queryFn: () => billing.getProduct(),
    enabled: canBuy && isStoreConfigured && plan.planTier === 'free',
    meta: { isTransient: true },
  });

  async function activateReceipt(receipt, successMessage) {
    const newPlan =
      receipt && (await deliverReceipt(billing, receipt, businessId));
    if (newPlan?.planTier === 'pro') {
      showToast(successMessage);
      onUpgrade();
    } else {
      showMessage({
        tone: 'info',
        title: t('plan.nothingToRestoreTitle'),
        message: t('plan.nothingToRestoreMessage'),
      });
    }
  }

  async function purchasePlan() {
    // The store must not charge while the server cannot grant the plan.
    await checkHealth();
    const receipt = await billing.purchase(businessId);
    try {
      await activateReceipt(receipt, t('plan.purchased'));
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      showMessage({
        title: t('plan.unconfirmedTitle'),
        message: t('plan.unconfirmedMessage'),
      });
    }
  }

  async function restorePlan() {
    await activateReceipt(await billing.restore(), t('plan.restored'));
  }

  function showStoreError(error) {
    if (error.code === 'purchase_pending') {
      showMessage({
        tone: 'info',
        title: t('plan.pendingTitle'),
        message: t('plan.errors.purchase_pending'),
      });
    } else if (error.code !== 'purchase_cancelled') {
      showError(error);
    }
  }

  return {
    product: productQuery.data,
    isStoreConfigured,
    isStoreUnavailable: productQuery.isError,
    reloadProduct: productQuery.refetch,
    purchase: useAsyncAction(purchasePlan, { onError: showStoreError }),
    restoration: useAsyncAction(restorePlan, { onError: showStoreError }),
  };
}
