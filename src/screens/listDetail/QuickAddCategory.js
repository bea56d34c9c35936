import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import OptionSheet from '../../components/overlay/OptionSheet';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import CategorySheet from '../categories/CategorySheet';
import { useCategoryOptions } from '../categories/useCategoryOptions';

/** Calls `onChange` with the id of the chosen category, which it creates if needed, or with null. */
export default function QuickAddCategory({ listId, category, onChange }) {
  const { t } = useTranslation();
  const { actions, services } = useAppStore();
  const colors = useColors();
  const { openOverlay } = useOverlays();
  const options = useCategoryOptions(listId);
  const title = t('columns.categoryName');

  function createCategory({ value: name, icon }) {
    const categoryId = services.device.createId();
    actions.saveCategory({ listId, categoryId, name, icon });
    return categoryId;
  }

  async function chooseCategory() {
    const footerOption = { icon: 'add', label: t('categories.new') };
    const option = await openOverlay(OptionSheet, {
      title,
      options,
      footerOption,
      value: category?.name ?? '',
    });
    if (option === footerOption) {
      const categoryId = await openOverlay(CategorySheet, { listId });
      if (categoryId) onChange(categoryId);
    } else if (option) {
      onChange(option.value ? (option.categoryId ?? createCategory(option)) : null);
    }
  }

  return (
    <Touchable
      aria-label={`${title}: ${category?.name ?? t('categories.uncategorized')}`}
      onPress={chooseCategory}
      style={styles.button}
    >
      <View style={[styles.pill, { backgroundColor: colors.neutralFill }]}>
        <Typography
          variant="captionStrong"
          maxFontSizeMultiplier={1.2}
          color="neutral"
          numberOfLines={1}
          style={layout.shrink}
        >
          {category?.name ?? title}
        </Typography>
        <Icon name="chevron-down" size={14} color="neutral" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    maxWidth: '50%',
    paddingHorizontal: 6,
    borderRadius: radii.control,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
});
