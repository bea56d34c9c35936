import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore, useSelector } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import { useTabNavigation } from '../hooks/useTabNavigation';
import { getLinkTarget } from './getLinkTarget';

/** Opens the screen for a widget tap, a reminder tap or a recovered editor draft. */
export default function LinkListener() {
  const store = useAppStore();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const { closeAll } = useOverlays();
  const editorDraft = useSelector((state) => state.editorDraft);

  const openLink = useEffectEvent((url) => {
    const { data } = store.getState();
    if (!data.vehicle) return;
    const { tab, params, documentId } = getLinkTarget(url, data);
    closeAll();
    // Pushing leaves an open editor, and its unsaved changes, underneath.
    if (documentId) navigation.dispatch(StackActions.push('DocumentEditor', { documentId }));
    else openTab(tab, params);
  });

  useEffect(() => store.services.device.subscribeToLinks((url) => openLink(url)), [store]);
  useEffect(() => store.services.notifications.subscribeToTaps((url) => openLink(url)), [store]);

  useEffect(() => {
    if (!editorDraft) return;
    navigation.navigate(editorDraft.routeName, {
      ...editorDraft.params,
      draftValues: editorDraft.values,
    });
    store.setState({ editorDraft: null });
  }, [editorDraft, navigation, store]);

  return null;
}
