import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SelectableRow from '../../components/SelectableRow';
import { removeById, toggleValue } from '../../domain/collections';
import { getActiveLists } from '../../domain/lists';
import { useSelector } from '../../hooks/useAppStore';
import { selectIsPremium } from '../../store/selectors';
import { LIST_TYPE_TILES } from '../../theme/icons';
import PremiumBadge from '../paywall/PremiumBadge';
import { usePremiumGate } from '../paywall/usePremiumGate';

/** Photos and further lists. The first of `options.listIds` is the list that opened the sheet. */
export default function AdvancedOptions({
  options: { format, includesPhotos, listIds },
  onChange,
}) {
  const { t } = useTranslation();
  const { requirePremium } = usePremiumGate();
  const isPremium = useSelector(selectIsPremium);
  const otherLists = removeById(
    useSelector((state) => getActiveLists(state.data.lists)),
    listIds[0],
  );
  const [showsLists, setShowsLists] = useState(false);
  const photoRowProps = {
    icon: 'images',
    title: t('export.includePhotos'),
    onPress: () => onChange({ includesPhotos: !includesPhotos }),
  };
  const photoRow = isPremium ? (
    <SelectableRow isSelected={includesPhotos} {...photoRowProps} />
  ) : (
    <Row detail={<PremiumBadge />} {...photoRowProps} />
  );

  if (format !== 'pdf' && otherLists.length === 0) return null;
  return (
    <RowGroup>
      {format === 'pdf' && photoRow}
      {otherLists.length > 0 && !showsLists && (
        <Row
          icon="albums"
          title={t('export.addLists')}
          detail={!isPremium && <PremiumBadge />}
          hasChevron={isPremium}
          onPress={async () => setShowsLists(await requirePremium('export'))}
        />
      )}
      {showsLists &&
        otherLists.map(({ id, name, type }) => (
          <SelectableRow
            key={id}
            icon={LIST_TYPE_TILES[type].icon}
            title={name}
            isSelected={listIds.includes(id)}
            onPress={() => onChange({ listIds: toggleValue(listIds, id) })}
          />
        ))}
    </RowGroup>
  );
}
