import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { selectItemsWithCategory } from '../../store/selectors';
import ItemWeightForm from './ItemWeightForm';

function selectUnweighedItems(state, listIds) {
  return listIds.flatMap((listId) =>
    selectItemsWithCategory(state, listId, (item) => item.weightGrams === null),
  );
}

/** Asks for the missing weights of the lists `listIds`, one item after another. */
export default function ItemWeightsScreen({ route }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const store = useAppStore();
  const [queue] = useState(() => selectUnweighedItems(store.getState(), route.params.listIds));
  const [index, setIndex] = useState(0);

  return (
    <Screen title={t('payload.addWeights')} exit="close" avoidsKeyboard={false}>
      {index < queue.length ? (
        <ItemWeightForm
          key={index}
          item={queue[index]}
          positionText={`${index + 1} / ${queue.length}`}
          onNext={() => setIndex(index + 1)}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="scale"
            title={t('payload.weightsDoneTitle')}
            message={t('payload.weightsDoneMessage')}
            action={{ variant: 'filled', label: t('common.done'), onPress: closeScreen }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
