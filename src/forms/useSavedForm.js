import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useAppStore } from '../hooks/useAppStore';
import { useTask } from '../hooks/useTask';

/**
 * A form that saves once. `onSave(values)` calls the store's actions, and `onSaved(values)` follows
 * only after the write has succeeded, so a failed write keeps the draft.
 */
export function useSavedForm({ schema, defaultValues, onSave, onSaved }) {
  const store = useAppStore();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSavedRef = useRef(false);

  async function saveValues(values) {
    if (isSavedRef.current) return;
    await onSave(values);
    isSavedRef.current = await store.flushWrites();
    if (isSavedRef.current) onSaved?.(values);
  }

  const [submitForm] = useTask(() => form.handleSubmit(saveValues)());
  return { form, submitForm };
}
