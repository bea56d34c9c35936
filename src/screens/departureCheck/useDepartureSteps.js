import { useTranslation } from 'react-i18next';

import { useSelector } from '../../hooks/useAppStore';

/** Returns the steps with the title that the user sees. */
export function useDepartureSteps() {
  const { t } = useTranslation();
  const steps = useSelector((state) => state.data.departureCheck.steps);
  return steps.map(({ id, title }) => ({ id, title: title ?? t(`departure.steps.${id}`) }));
}
