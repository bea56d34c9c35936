import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useItemStatusChange } from '../../hooks/useItemStatusChange';
import { selectItemsWithCategory } from '../../store/selectors';

/**
 * One run through the items that were open or missing at its start. An answer is 'packed',
 * 'missing' or 'skipped', and `answers[n]` belongs to `queue[n]`.
 */
export function usePackRun(listId) {
  const store = useAppStore();
  const changeStatus = useItemStatusChange();
  const [queue] = useState(() =>
    selectItemsWithCategory(store.getState(), listId, (item) => item.status !== 'packed'),
  );
  const [answers, setAnswers] = useState([]);

  /** Resolves to false if the write failed, in which case the caller takes its step back. */
  function saveStatus(item, status) {
    changeStatus(item, status);
    return store.flushWritesAfterFrame();
  }

  async function addAnswer(answer) {
    setAnswers([...answers, answer]);
    if (answer === 'skipped' || (await saveStatus(queue[answers.length], answer))) return;
    setAnswers((currentAnswers) => currentAnswers.slice(0, answers.length));
  }

  async function undoAnswer() {
    const item = queue[answers.length - 1];
    setAnswers(answers.slice(0, -1));
    if (answers.at(-1) === 'skipped' || (await saveStatus(item, item.status))) return;
    setAnswers(answers);
  }

  const countAnswers = (answer) => answers.filter((other) => other === answer).length;
  const counts = {
    total: queue.length,
    packed: countAnswers('packed'),
    missing: countAnswers('missing'),
    skipped: countAnswers('skipped'),
  };
  return { queue, answers, counts, addAnswer, undoAnswer };
}
