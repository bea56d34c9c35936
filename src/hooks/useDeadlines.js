import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeadlines } from '../domain/deadlines';
import { useSelector } from './useAppStore';

export function useDeadlines() {
  const { t } = useTranslation();
  const documents = useSelector((state) => state.data.documents);
  const nextService = useSelector((state) => state.data.nextService);
  const vehicle = useSelector((state) => state.data.vehicle);
  return useMemo(
    () => getDeadlines({ documents, nextService, vehicle }, t),
    [documents, nextService, vehicle, t],
  );
}
