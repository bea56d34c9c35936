import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../components/IconButton';
import Screen from '../../components/screen/Screen';
import Typography from '../../components/Typography';
import { useSelector, useServices } from '../../hooks/useAppStore';
import { selectList } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import PackStep from './PackStep';
import PackSummary from './PackSummary';
import { usePackRun } from './usePackRun';

export default function PackModeScreen({ route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const name = useSelector((state) => selectList(state, listId).name);
  const run = usePackRun(listId);

  useEffect(() => device.keepScreenAwake(), [device]);

  if (run.answers.length === run.queue.length) {
    const undoButton = (
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={run.queue.length === 0}
        onPress={run.undoAnswer}
      />
    );
    return (
      <Screen title={name} exit="close" actions={undoButton}>
        <PackSummary listId={listId} runCounts={run.counts} />
      </Screen>
    );
  }

  const position = (
    <Typography
      variant="label"
      color="textMuted"
      style={styles.position}
    >{`${run.answers.length + 1} / ${run.queue.length}`}</Typography>
  );
  return (
    <Screen title={name} exit="close" actions={position}>
      <PackStep run={run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: spacing.md },
});
