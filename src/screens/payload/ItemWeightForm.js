import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getCatalogItems } from '../../catalog/templates';
import Button from '../../components/Button';
import Caption from '../../components/Caption';
import TextField from '../../components/form/TextField';
import ItemName from '../../components/items/ItemName';
import ItemThumbnail from '../../components/items/ItemThumbnail';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import FormContent from '../../components/screen/FormContent';
import { getNameKey } from '../../domain/text';
import { createWeightSchema, requireValue } from '../../forms/fieldSchemas';
import { useSavedForm } from '../../forms/useSavedForm';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/phrases';
import { getCategoryIcon } from '../../theme/icons';
import { layout } from '../../theme/layout';

function findTypicalWeight(name, t) {
  return (
    getCatalogItems(t).find((draft) => getNameKey(draft.name) === getNameKey(name))?.weightGrams ??
    null
  );
}

export default function ItemWeightForm({ item, positionText, onNext }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setItemWeight } = useActions();
  const typicalGrams = useMemo(() => findTypicalWeight(item.name, t), [item, t]);
  // Saving the empty field accepts the typical weight that it shows as its placeholder.
  const weightSchema = createWeightSchema(t).transform((grams) => grams ?? typicalGrams);
  const { form, submitForm } = useSavedForm({
    schema: z.object({ weightGrams: requireValue(t, weightSchema) }),
    defaultValues: { weightGrams: '' },
    onSave: ({ weightGrams }) =>
      setItemWeight({ listId: item.listId, itemId: item.id, weightGrams }),
    onSaved: onNext,
  });

  const footer = (
    <View style={layout.columns}>
      <Button variant="outlined" label={t('common.skip')} onPress={onNext} style={layout.fill} />
      <Button label={t('common.save')} onPress={submitForm} style={layout.fill} />
    </View>
  );

  return (
    <FormContent form={form} footer={footer}>
      <RowGroup>
        <Row
          leading={<ItemThumbnail item={item} icon={getCategoryIcon(item.category)} />}
          title={<ItemName item={item} />}
          subtitle={joinDetails([item.category?.name, item.storageLocation])}
        >
          <Caption variant="label">{positionText}</Caption>
        </Row>
      </RowGroup>
      <TextField
        name="weightGrams"
        label={t('items.weightEach')}
        hint={
          typicalGrams &&
          t('payload.typicalWeight', { weight: formatter.formatWeight(typicalGrams) })
        }
        placeholder={formatter.formatInputWeight(typicalGrams)}
        inputMode="decimal"
        suffix="kg"
        isLarge
        autoFocus
        keepsFocus
        onSubmitEditing={submitForm}
      />
    </FormContent>
  );
}
