import { useEffect, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { loadOffers } from '../../store/entitlement';

const LOADING = { status: 'loading', offers: [] };

/** `status` is 'loading', 'ready' or 'unavailable'. */
export function useOffers() {
  const store = useAppStore();
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    if (result !== LOADING) return;
    loadOffers(store).then(
      (offers) => setResult({ status: 'ready', offers }),
      () => setResult({ status: 'unavailable', offers: [] }),
    );
  }, [store, result]);

  return { ...result, reloadOffers: () => setResult(LOADING) };
}
