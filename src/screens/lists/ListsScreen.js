import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import Screen from '../../components/screen/Screen';
import { useSelector } from '../../hooks/useAppStore';
import { layout } from '../../theme/layout';
import ListCards from './ListCards';
import MissingItems from './MissingItems';

const FILTERS = ['all', 'open', 'missing'];

export default function ListsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const hasLists = useSelector((state) => state.data.lists.length > 0);
  const filter = (hasLists && route.params?.filter) || 'all';
  // Choosing the filter again mounts the missing items anew, which drops the ticked ones.
  const [selectionCount, setSelectionCount] = useState(0);

  function selectFilter(nextFilter) {
    navigation.setParams({ filter: nextFilter });
    setSelectionCount(selectionCount + 1);
  }

  const importButton = (
    <IconButton
      icon="download-outline"
      label={t('import.open')}
      onPress={() => navigation.navigate('Import')}
    />
  );

  return (
    <Screen isTab title={t('tabs.lists')} actions={importButton}>
      {hasLists && (
        <View style={layout.toolbar}>
          <ChipGroup
            options={FILTERS.map((value) => ({ value, label: t(`lists.filters.${value}`) }))}
            value={filter}
            onSelect={selectFilter}
          />
        </View>
      )}
      {filter === 'missing' ? (
        <MissingItems key={selectionCount} />
      ) : (
        <ListCards showsOnlyOpen={filter === 'open'} />
      )}
    </Screen>
  );
}
