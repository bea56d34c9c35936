import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import { useDiscardGuard } from './useDiscardGuard';
import { useSavedForm } from './useSavedForm';

/**
 * `useSavedForm` for a whole screen: it asks before unsaved changes are lost, and goes back after
 * the save unless `onSaved` navigates. The route parameter `draftValues` starts as unsaved changes.
 */
export function useEditor({ onSaved, ...formOptions }) {
  const store = useAppStore();
  const navigation = useNavigation();
  const draftValues = useRoute().params?.draftValues;
  const { confirmAction } = useOverlays();
  const { form, submitForm } = useSavedForm({ ...formOptions, onSaved: leaveAfterSave });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  useEffect(() => {
    if (draftValues)
      form.reset({ ...form.getValues(), ...draftValues }, { keepDefaultValues: true });
  }, [form, draftValues]);

  function leaveAfterSave(values) {
    disableGuard();
    if (onSaved) onSaved(values);
    else navigation.goBack();
  }

  /** Asks with `confirmation`, calls `deleteRecord` and goes back. Resolves to whether it did. */
  async function deleteAndClose(confirmation, deleteRecord) {
    if (!(await confirmAction(confirmation))) return false;
    deleteRecord();
    if (!(await store.flushWrites())) return false;
    disableGuard();
    navigation.goBack();
    return true;
  }

  return { form, submitForm, deleteAndClose };
}
