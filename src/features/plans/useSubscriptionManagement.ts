import { getErrorMessage } from '../../api/errors';
import { useServices } from '../../services';
import { useShowToast } from '../../store/hooks';

/** Returns a function that opens the phone's subscription management. */
export function useSubscriptionManagement(): () => void {
  const { billing } = useServices();
  const showToast = useShowToast();
  return () =>
    billing
      .openSubscriptionManagement()
      .catch(() => showToast(getErrorMessage({ code: 'store_unavailable' })));
}
