import { useEffect } from 'react';

import { useSelector } from '../../hooks/useAppStore';
import { selectList } from '../../store/selectors';
import ListDetail from './ListDetail';

/** Closes itself once its list is deleted or archived. */
export default function ListDetailScreen({ navigation, route }) {
  const { listId } = route.params;
  const isActive = useSelector((state) => selectList(state, listId)?.archived === false);

  useEffect(() => {
    if (!isActive) navigation.goBack();
  }, [isActive, navigation]);

  return isActive ? <ListDetail key={listId} listId={listId} /> : null;
}
