import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import PackingBar from '../../components/progress/PackingBar';
import { sortBy } from '../../domain/collections';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import PackCardContent from './PackCardContent';
import SwipeCard from './SwipeCard';

const getParity = (index) => index % 2;

export default function PackStep({ run: { queue, answers, counts, addAnswer, undoAnswer } }) {
  const { t } = useTranslation();
  const colors = useColors();
  const index = answers.length;
  const [exitingIndex, setExitingIndex] = useState(null);
  // The answered card slides away on top of the next one. The two cards take turns, by the parity
  // of their index, so a step mounts nothing.
  const cardIndexes = exitingIndex === index - 1 ? [index, exitingIndex] : [index];

  useAnnouncement(queue[index].name);

  function answerCard(answer) {
    setExitingIndex(index);
    addAnswer(answer);
  }

  return (
    <View style={[layout.fill, layout.content, styles.container]}>
      <PackingBar counts={counts} />
      <View style={styles.deck}>
        {index + 1 < queue.length && (
          <View style={[styles.nextCard, { backgroundColor: colors.border }]} />
        )}
        {sortBy(cardIndexes, getParity).map((cardIndex) => (
          <SwipeCard key={getParity(cardIndex)} answer={answers[cardIndex]} onSwipe={answerCard}>
            <PackCardContent item={queue[cardIndex]} />
          </SwipeCard>
        ))}
      </View>
      <View style={layout.columns}>
        <Button
          variant="dangerTonal"
          size="large"
          icon="alert-circle"
          label={t('status.missing')}
          onPress={() => answerCard('missing')}
          style={layout.fill}
        />
        <Button
          size="large"
          icon="checkmark-circle"
          label={t('status.packed')}
          onPress={() => answerCard('packed')}
          style={layout.fill}
        />
      </View>
      <View style={layout.columns}>
        <Button
          variant="text"
          size="compact"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={index === 0}
          onPress={undoAnswer}
          style={styles.textButton}
        />
        <Button
          variant="text"
          size="compact"
          icon="play-skip-forward-outline"
          label={t('common.skip')}
          onPress={() => answerCard('skipped')}
          style={styles.textButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  deck: { flex: 1, marginTop: spacing.xs, marginBottom: spacing.md },
  nextCard: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: -10,
    height: 60,
    borderRadius: radii.sheet,
  },
  textButton: { flex: 1, paddingHorizontal: 0 },
});
