import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PickerField from '../../components/form/PickerField';
import SuggestionChips from '../../components/form/SuggestionChips';
import TextField from '../../components/form/TextField';
import { DOCUMENT_TYPES } from '../../domain/deadlines';
import { getDefaultTitle } from './documentForm';

const TITLE_SUGGESTIONS = [
  'gasHose',
  'gasRegulator',
  'dampCheck',
  'fireExtinguisher',
  'firstAidKit',
  'vignette',
  'passport',
];

/** The type fills in the title, unless the user has typed their own. */
export default function DocumentTitleFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const { value: type, onChange } = useController({ name: 'type' }).field;
  const options = DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }));

  function changeType(nextType) {
    if (['', getDefaultTitle(type, t)].includes(getValues('title'))) {
      setValue('title', getDefaultTitle(nextType, t), { shouldValidate: nextType !== 'other' });
    }
    onChange(nextType);
  }

  return (
    <>
      <PickerField label={t('common.type')} options={options} value={type} onChange={changeType} />
      <TextField name="title" label={t('documents.title')} />
      {type === 'other' && (
        <SuggestionChips
          name="title"
          suggestions={TITLE_SUGGESTIONS.map((id) => t(`documents.suggestions.${id}`))}
        />
      )}
    </>
  );
}
