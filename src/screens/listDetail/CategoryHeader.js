import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { countCategoryStatuses } from '../../domain/progress';
import { useSelector } from '../../hooks/useAppStore';
import { layout } from '../../theme/layout';
import { radii, sizes } from '../../theme/tokens';

function CategoryHeader({ listId, sectionKey, category, isCollapsed, onToggle }) {
  const { t } = useTranslation();
  const counts = useSelector(
    useShallow((state) => countCategoryStatuses(state.data, listId, category?.id)),
  );
  const name = category?.name ?? t('categories.uncategorized');
  return (
    <Touchable
      aria-label={`${name}, ${t('lists.packedOfTotal', counts)}`}
      aria-expanded={!isCollapsed}
      onPress={() => onToggle(sectionKey)}
      style={[layout.inline, styles.header]}
    >
      <Typography variant="section" style={layout.fill}>
        {name}
      </Typography>
      <Typography
        variant="captionStrong"
        color="textMuted"
      >{`${counts.packed} / ${counts.total}`}</Typography>
      <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={18} color="textMuted" />
    </Touchable>
  );
}

export default memo(CategoryHeader);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingTop: 6,
    borderRadius: radii.control,
  },
});
