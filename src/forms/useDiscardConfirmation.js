import { useTranslation } from 'react-i18next';

import { useOverlays } from '../hooks/useOverlays';

/** Returns `confirmDiscard()`, which resolves to whether the user gives up their unsaved input. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { confirmAction } = useOverlays();
  return () =>
    confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
    });
}
