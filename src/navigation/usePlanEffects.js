import { useEffect } from 'react';
import { refreshProfile } from '../api/profile';
import { subscribeToPlanRefusals } from '../components/plan/planRefusals';
import { useServices } from '../services/ServicesContext';
import { selectOwnedBusiness, useSessionStore } from '../store/session';
import { startPlanResend, startReceiptDelivery } from '../sync/planSync';

/** Opens Plan above the form whose action the plan refused, and runs the plan's background work. */
export function usePlanEffects(navigationRef) {
  const { billing } = useServices();
  const ownedBusinessId = useSessionStore(
    state => selectOwnedBusiness(state)?.id,
  );
  useEffect(
    () =>
      subscribeToPlanRefusals(refusal => {
        refreshProfile();
        navigationRef.navigate('Plan', { refusal });
      }),
    [navigationRef],
  );
  useEffect(
    () => ownedBusinessId && startReceiptDelivery(billing, ownedBusinessId),
    [billing, ownedBusinessId],
  );
  useEffect(startPlanResend, []);
}
