import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PickerField from '../../components/form/PickerField';
import TextField from '../../components/form/TextField';
import { useCategoryOptions } from '../categories/useCategoryOptions';

/** Picks a category, or takes the name of a new one, which is created when the item is saved. */
export default function CategoryField({ listId }) {
  const { t } = useTranslation();
  const options = useCategoryOptions(listId);
  const { value, onChange } = useController({ name: 'categoryName' }).field;
  const [isCreating, setIsCreating] = useState(
    () => !options.some((option) => option.value === value),
  );
  const [pickedValue, setPickedValue] = useState('');

  function startCreating() {
    setPickedValue(value);
    onChange('');
    setIsCreating(true);
  }

  function cancelCreating() {
    onChange(pickedValue);
    setIsCreating(false);
  }

  if (isCreating) {
    return (
      <TextField
        name="categoryName"
        nextName="weightGrams"
        label={t('categories.new')}
        autoFocus
        action={{ label: t('common.cancel'), onPress: cancelCreating }}
      />
    );
  }
  return (
    <PickerField
      label={t('columns.categoryName')}
      action={{ label: t('categories.new'), onPress: startCreating }}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
