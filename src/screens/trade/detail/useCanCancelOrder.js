import { isReceivedOrder } from '@dawnstall/domain/orders';
import { canCancelOrder } from '@dawnstall/domain/permissions';
import {
  useBusiness,
  useCanWrite,
  useSessionStore,
} from '../../../store/session';

export function useCanCancelOrder(order) {
  const member = {
    permission: useBusiness().permission,
    userId: useSessionStore(state => state.user?.id),
  };
  return (
    useCanWrite() &&
    !order.queueItem &&
    !order.cancelledAt &&
    !isReceivedOrder(order) &&
    canCancelOrder(member, order)
  );
}
