import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getTemplateItems } from '../../catalog/templates';
import FormScreen from '../../components/screen/FormScreen';
import { getNameKeys } from '../../domain/suggestions';
import { getNameKey } from '../../domain/text';
import { useEditor } from '../../forms/useEditor';
import { useAppStore } from '../../hooks/useAppStore';
import TemplateOptions from './TemplateOptions';

export default function AddTemplatesScreen({ route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const [usedNameKeys] = useState(() => getNameKeys(store.getState().data.itemsByListId[listId]));
  const [templateIds, setTemplateIds] = useState([]);
  const drafts = getTemplateItems(templateIds, t).filter(
    ({ name }) => !usedNameKeys.has(getNameKey(name)),
  );
  const editor = useEditor({
    schema: z.object({}),
    onSave: () => store.actions.addItems({ listId, drafts }),
  });

  return (
    <FormScreen
      title={t('templates.addFrom')}
      editor={editor}
      saveLabel={t('templates.addItems', { count: drafts.length })}
      canSave={drafts.length > 0}
    >
      <TemplateOptions
        title={t('templates.title')}
        templateIds={templateIds}
        drafts={drafts}
        onChange={setTemplateIds}
      />
    </FormScreen>
  );
}
