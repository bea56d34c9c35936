import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../components/form/Field';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import { CATEGORY_ICONS } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export default function IconField() {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange } = useController({ name: 'icon' }).field;
  return (
    <Field label={t('categories.icon')}>
      <View role="radiogroup" style={styles.grid}>
        {CATEGORY_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`categories.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[layout.center, styles.cell]}
          >
            <View
              style={[
                styles.outline,
                { borderColor: icon === value ? colors.primary : colors.surface },
              ]}
            >
              <IconTile icon={icon} tone={icon === value ? 'success' : 'neutral'} size={42} />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', height: sizes.touchTarget + 4, borderRadius: radii.card },
  outline: { borderWidth: 2, borderRadius: 14 },
});
