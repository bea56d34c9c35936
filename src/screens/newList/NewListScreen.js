import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getTemplateItems, TEMPLATES } from '../../catalog/templates';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/screen/FormScreen';
import { MAX_LIST_NAME_LENGTH } from '../../domain/limits';
import { createTextSchema } from '../../forms/fieldSchemas';
import { useEditor } from '../../forms/useEditor';
import { useActions } from '../../hooks/useAppStore';
import { useRecordId } from '../../hooks/useRecordId';
import ListTypeField from '../lists/ListTypeField';
import TemplateOptions from './TemplateOptions';

/** Returns the name and type that the chosen templates suggest. */
function suggestFields(templateIds, t) {
  const template = TEMPLATES.findLast(({ id, isAddOn }) => !isAddOn && templateIds.includes(id));
  return template
    ? { name: t(`catalog.templates.${template.id}`), type: template.listType }
    : { name: '', type: 'packing' };
}

export default function NewListScreen({ navigation }) {
  const { t } = useTranslation();
  const { createList } = useActions();
  const listId = useRecordId();
  const editor = useEditor({
    schema: z.looseObject({ name: createTextSchema(t, MAX_LIST_NAME_LENGTH) }),
    defaultValues: { ...suggestFields([], t), templateIds: [] },
    onSave: (values) =>
      createList({ listId, ...values, drafts: getTemplateItems(values.templateIds, t) }),
    onSaved: () => navigation.replace('ListDetail', { listId }),
  });
  const { control, getValues, setValue } = editor.form;
  const templateIds = useWatch({ control, name: 'templateIds' });
  const drafts = getTemplateItems(templateIds, t);

  function changeTemplates(nextTemplateIds) {
    const previousFields = suggestFields(templateIds, t);
    for (const [name, value] of Object.entries(suggestFields(nextTemplateIds, t))) {
      if (getValues(name) === previousFields[name])
        setValue(name, value, { shouldValidate: value !== '' });
    }
    setValue('templateIds', nextTemplateIds);
  }

  const saveLabel =
    drafts.length > 0
      ? t('templates.createWithItems', { count: drafts.length })
      : t('templates.create');

  return (
    <FormScreen title={t('lists.new')} editor={editor} saveLabel={saveLabel}>
      <TextField name="name" label={t('columns.name')} placeholder={t('lists.nameExample')} />
      <ListTypeField />
      <TemplateOptions
        title={t('templates.startFrom')}
        offersEmptyList
        templateIds={templateIds}
        drafts={drafts}
        onChange={changeTemplates}
      />
    </FormScreen>
  );
}
