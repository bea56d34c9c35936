import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../components/ChipGroup';
import Field from '../../components/form/Field';
import { LIST_TYPES } from '../../domain/lists';

export default function ListTypeField() {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name: 'type' }).field;
  const options = LIST_TYPES.map((type) => ({ value: type, label: t(`lists.types.${type}`) }));
  return (
    <Field label={t('common.type')} hint={t(`lists.typeHints.${value}`)}>
      <ChipGroup options={options} value={value} onSelect={onChange} />
    </Field>
  );
}
