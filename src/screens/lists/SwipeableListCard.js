import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import ListCard from './ListCard';
import { useListCommands } from './useListCommands';

function SwipeAction({ label, icon, tone, onPress }) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <Touchable onPress={onPress} style={[layout.center, styles.action, { backgroundColor }]}>
      <Icon name={icon} size={24} color={tone} />
      <Typography variant="captionStrong" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </Touchable>
  );
}

function SwipeableListCard({ list, counts, filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicateList, deleteList } = useListCommands();
  const swipeableRef = useRef(null);
  const isSwipedRef = useRef(false);
  const actions = [
    {
      name: 'duplicate',
      label: t('lists.duplicate'),
      icon: 'copy-outline',
      tone: 'info',
      runCommand: duplicateList,
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      runCommand: deleteList,
    },
  ];

  function runAction(actionName) {
    swipeableRef.current.close();
    actions.find(({ name }) => name === actionName).runCommand(list);
  }

  function openList() {
    if (!isSwipedRef.current) navigation.navigate('ListDetail', { listId: list.id, filter });
  }

  // Screen readers reach the same commands through `accessibilityActions`.
  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ name, label, icon, tone }) => (
        <SwipeAction
          key={name}
          label={label}
          icon={icon}
          tone={tone}
          onPress={() => runAction(name)}
        />
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      containerStyle={styles.container}
    >
      <ListCard
        list={list}
        counts={counts}
        onPress={openList}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
      />
    </Swipeable>
  );
}

export default memo(SwipeableListCard);

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: { minWidth: 78, gap: 2, paddingHorizontal: spacing.sm, borderRadius: radii.card },
});
