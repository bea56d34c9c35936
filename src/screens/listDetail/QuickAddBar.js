import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AddButton from '../../components/AddButton';
import TextBox from '../../components/form/TextBox';
import Typography from '../../components/Typography';
import { findById } from '../../domain/collections';
import { MAX_ITEM_NAME_LENGTH } from '../../domain/limits';
import { splitQuantity } from '../../domain/quantityText';
import { useDiscardGuard } from '../../forms/useDiscardGuard';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import QuickAddCategory from './QuickAddCategory';
import QuickAddSuggestions from './QuickAddSuggestions';

/** The typed text lives here, so a keystroke renders no item row. */
export default function QuickAddBar({ listId, isHidden, onItemAdded }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  // Suggestions mount on the first focus, so opening a list does not build their index.
  const [wasFocused, setWasFocused] = useState(false);
  const [categoryId, setCategoryId] = useState(null);
  const category = useSelector((state) =>
    findById(state.data.categoriesByListId[listId], categoryId),
  );
  const { name, quantity } = splitQuantity(text.trim());
  const isTooLong = name.length > MAX_ITEM_NAME_LENGTH;

  useDiscardGuard(name !== '');

  const [addDraft] = useTask(async (draft) => {
    store.actions.addItems({ listId, drafts: [draft] });
    setText('');
    onItemAdded(store.getState().data.itemsByListId[listId].at(-1));
    // The write is not awaited, so the next item can follow at once.
    store.flushWritesAfterFrame().then((isSaved) => isSaved || setText(text));
  });

  function addTypedItem() {
    if (!isTooLong) addDraft({ name, quantity, categoryName: category?.name });
  }

  function openEditor() {
    navigation.navigate('ItemEditor', { listId, categoryName: category?.name });
  }

  function changeCategory(nextCategoryId) {
    setCategoryId(nextCategoryId);
    inputRef.current?.focus();
  }

  // The bar's background continues under the home indicator.
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <View style={[styles.bar, barStyle, isHidden && styles.hidden]}>
      {wasFocused && (
        <QuickAddSuggestions
          listId={listId}
          query={name}
          onSelect={(draft) => addDraft({ ...draft, quantity })}
        />
      )}
      {isTooLong && (
        <Typography role="alert" variant="captionStrong" color="danger">
          {t('form.tooLong', { max: MAX_ITEM_NAME_LENGTH })}
        </Typography>
      )}
      <View style={layout.tightColumns}>
        <View style={layout.fill}>
          <TextBox
            ref={inputRef}
            aria-label={t('items.quickAdd')}
            placeholder={t('items.quickAdd')}
            value={text}
            onChangeText={setText}
            onFocus={() => setWasFocused(true)}
            onSubmitEditing={name === '' ? Keyboard.dismiss : addTypedItem}
            enterKeyHint="next"
            keepsFocus
            hasError={isTooLong}
            style={styles.input}
            trailing={
              <QuickAddCategory listId={listId} category={category} onChange={changeCategory} />
            }
          />
        </View>
        <AddButton label={t('items.add')} onPress={name === '' ? openEditor : addTypedItem} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 10, borderTopWidth: 1 },
  hidden: { display: 'none' },
  input: { paddingRight: 0 },
});
