import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useAppStore } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { openSettingsWithDraft, pickPhotoWithDraft } from '../../store/editorDraft';

/** Returns `pickPhoto(source)`, which appends to the form value `photoFileNames`. */
export function usePhotoPicker() {
  const store = useAppStore();
  const route = useRoute();
  const { getValues, setValue } = useFormContext();
  const getUnmountSignal = useUnmountSignal();
  const [isDenied, setIsDenied] = useState(false);

  const getDraft = () => ({ routeName: route.name, params: route.params, values: getValues() });
  const [openSettings] = useTask(() => openSettingsWithDraft(store, getDraft()));

  const [pickPhoto, isPicking] = useTask(async (source) => {
    const options = { source, draft: getDraft(), signal: getUnmountSignal() };
    const { status, fileName } = await pickPhotoWithDraft(store, options);
    setIsDenied(status === 'denied');
    if (status !== 'picked') return;

    setValue('photoFileNames', [...getValues('photoFileNames'), fileName], { shouldDirty: true });
  });

  return { pickPhoto, openSettings, isPicking, isDenied };
}
