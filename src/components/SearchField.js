import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from './Card';
import TextBox from './form/TextBox';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={22} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: CARD_PADDING, marginRight: -4 },
});
