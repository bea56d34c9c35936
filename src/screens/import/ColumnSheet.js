import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import OptionField from '../../components/form/OptionField';
import Sheet from '../../components/overlay/Sheet';
import StatusMessage from '../../components/StatusMessage';

const ITEM_FIELDS = [
  'name',
  'categoryName',
  'quantity',
  'status',
  'note',
  'storageLocation',
  'weightGrams',
];

const REPEATABLE_FIELDS = ['name', 'note'];

/** Closes with one item field, or null, for each of `columns`. */
export default function ColumnSheet({ columns, onClose }) {
  const { t } = useTranslation();
  const [fields, setFields] = useState(columns.map((column) => column.field));
  const options = [
    ...ITEM_FIELDS.map((field) => ({
      value: field,
      label: field === 'weightGrams' ? t('items.weightEach') : t(`columns.${field}`),
    })),
    { value: null, label: t('import.ignoreColumn') },
  ];

  // A field that is not repeatable is taken from the column that had it.
  function assignField(columnIndex, nextField) {
    const freedFields = REPEATABLE_FIELDS.includes(nextField)
      ? fields
      : fields.map((field) => (field === nextField ? null : field));
    setFields(freedFields.map((field, index) => (index === columnIndex ? nextField : field)));
  }

  return (
    <Sheet
      title={t('import.changeColumns')}
      footer={
        <Button
          label={t('common.done')}
          disabled={!fields.includes('name')}
          onPress={() => onClose(fields)}
        />
      }
      onClose={onClose}
    >
      {!fields.includes('name') && (
        <StatusMessage tone="warning" message={t('import.nameColumnRequired')} />
      )}
      {columns.map(({ header, example }, index) => (
        <OptionField
          key={index}
          label={header ?? t('import.column', { number: index + 1 })}
          hint={example}
          options={options}
          value={fields[index]}
          onChange={(field) => assignField(index, field)}
        />
      ))}
    </Sheet>
  );
}
