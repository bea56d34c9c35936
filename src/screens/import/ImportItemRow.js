import { useTranslation } from 'react-i18next';

import ItemName from '../../components/items/ItemName';
import StatusBadge from '../../components/items/StatusBadge';
import SelectableRow from '../../components/SelectableRow';
import { useFormatter } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/phrases';

export default function ImportItemRow({ item, warnings = [], isDuplicate, isIncluded, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = joinDetails([
    item.storageLocation,
    item.weightGrams !== null && formatter.formatWeight(item.weightGrams),
    item.note,
  ]);
  const reasons = warnings.map(({ code, value }) => t(`importWarnings.${code}`, { value }));
  return (
    <SelectableRow
      icon={warnings.length > 0 && 'alert-circle'}
      iconSize={32}
      tone="warning"
      title={<ItemName item={item} />}
      titleColor={isIncluded ? 'text' : 'textMuted'}
      subtitle={[details, isDuplicate && t('import.alreadyInList'), ...reasons]
        .filter(Boolean)
        .join('\n')}
      detail={item.status !== 'open' && <StatusBadge status={item.status} />}
      isSelected={isIncluded}
      onPress={onPress}
    />
  );
}
