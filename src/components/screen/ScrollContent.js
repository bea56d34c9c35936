import { ScrollView } from 'react-native';

import { layout } from '../../theme/layout';
import { FLOATING_BUTTON_CLEARANCE } from '../AddButton';

export default function ScrollContent({ hasFloatingButton, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.content,
        hasFloatingButton && { paddingBottom: FLOATING_BUTTON_CLEARANCE },
      ]}
    >
      {children}
    </ScrollView>
  );
}
