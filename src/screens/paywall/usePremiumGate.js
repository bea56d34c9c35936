import { isListLimitReached } from '../../domain/premium';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { selectIsPremium } from '../../store/selectors';
import PaywallSheet from './PaywallSheet';

/** Each function opens the paywall if needed, and resolves to whether its caller may go on. */
export function usePremiumGate() {
  const store = useAppStore();
  const { openOverlay } = useOverlays();

  /** `benefit` is 'lists', 'reminders' or 'export', and leads the paywall. */
  async function requirePremium(benefit) {
    if (!selectIsPremium(store.getState()))
      return (await openOverlay(PaywallSheet, { benefit })) === true;
    return true;
  }

  async function requireListCapacity() {
    return !isListLimitReached(store.getState().data) || requirePremium('lists');
  }

  return { requirePremium, requireListCapacity };
}
