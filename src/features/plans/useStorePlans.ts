import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../services';
import type { Plan } from '../../services/billing/types';

type StorePlansState =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; plans: Plan[] };

const STORE_TIMEOUT_MS = 15_000;

export function useStorePlans(): [StorePlansState, () => void] {
  const { billing } = useServices();
  const [state, setState] = useState<StorePlansState>({ status: 'loading' });

  const loadPlans = useCallback(async () => {
    setState({ status: 'loading' });
    const timer = setTimeout(
      () => setState({ status: 'unavailable' }),
      STORE_TIMEOUT_MS,
    );
    const plans = await billing.getPlans().catch(() => []);
    clearTimeout(timer);
    setState(
      plans.length > 0
        ? { status: 'loaded', plans }
        : { status: 'unavailable' },
    );
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return [state, loadPlans];
}
