import { useEffect } from 'react';

import { useSelector } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';

function useErrorDialog(error) {
  const { showError } = useOverlays();
  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);
}

/** Tells the user about the failures of the store's subscribers. */
export default function ErrorListener() {
  useErrorDialog(useSelector((state) => state.saveError));
  useErrorDialog(useSelector((state) => state.reminderError));
  return null;
}
