import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useAppStore } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { pickPhotoWithDraft } from '../../store/editorDraft';

/** Returns `pickPhoto(source)`, which appends to the form value `photoFileNames`. */
export function usePhotoPicker() {
  const store = useAppStore();
  const route = useRoute();
  const { getValues, setValue } = useFormContext();
  const getUnmountSignal = useUnmountSignal();
  const [isDenied, setIsDenied] = useState(false);

  const [pickPhoto, isPicking] = useTask(async (source) => {
    const draft = { routeName: route.name, params: route.params, values: getValues() };
    const signal = getUnmountSignal();
    const { status, fileName } = await pickPhotoWithDraft(store, { source, draft, signal });
    setIsDenied(status === 'denied');
    if (status !== 'picked') return;

    setValue('photoFileNames', [...getValues('photoFileNames'), fileName], { shouldDirty: true });
  });

  return { pickPhoto, isPicking, isDenied };
}
