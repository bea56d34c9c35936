import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findCategoryIcon } from '../../catalog/findCategoryIcon';
import Screen from '../../components/screen/Screen';
import { useDiscardGuard } from '../../forms/useDiscardGuard';
import { useAppStore } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { usePremiumGate } from '../paywall/usePremiumGate';
import ImportPreview from './ImportPreview';
import ImportSourceForm from './ImportSourceForm';
import { useImportSource } from './useImportSource';

function addCategoryIcons(items, t) {
  const categoryNames = new Set(items.map((item) => item.categoryName).filter(Boolean));
  const icons = new Map([...categoryNames].map((name) => [name, findCategoryIcon(name, t)]));
  return items.map((item) => ({ ...item, categoryIcon: icons.get(item.categoryName) }));
}

export default function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { actions, services, flushWrites } = useAppStore();
  const { requireListCapacity } = usePremiumGate();
  const [text, setText] = useState('');
  const { preview, previewSource, pickFile, isReading, clearPreview } = useImportSource();
  const disableGuard = useDiscardGuard(text !== '' || preview !== null);

  /** `target` is `{ listId }` for an existing list, or `{ name, type }` for a new one. */
  const [importItems] = useTask(async (items, target) => {
    if (!target.listId && !(await requireListCapacity())) return;
    const listId = target.listId ?? services.device.createId();
    const drafts = addCategoryIcons(items, t);
    if (target.listId) actions.addItems({ listId, drafts });
    else actions.createList({ ...target, listId, drafts });
    if (!(await flushWrites())) return;
    clearPreview();
    disableGuard();
    navigation.popTo('ListDetail', { listId });
  });

  return (
    <Screen title={t('import.title')} exit="close">
      {preview ? (
        <ImportPreview
          preview={preview}
          initialListId={route.params?.listId}
          onChangeColumns={(columnFields) => previewSource({ ...preview.source, columnFields })}
          onChangeSource={clearPreview}
          onImport={importItems}
        />
      ) : (
        <ImportSourceForm
          text={text}
          isReading={isReading}
          onChangeText={setText}
          onPickFile={pickFile}
          onPreviewText={() => previewSource({ text })}
        />
      )}
    </Screen>
  );
}
