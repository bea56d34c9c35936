import { View } from 'react-native';

import Button from './Button';
import Caption from './Caption';
import Card from './Card';
import IconTile from './IconTile';
import { layout } from '../theme/layout';

/** The empty state of one section of a screen. `action` holds the props of a `Button`. */
export default function PromptCard({ icon, message, action }) {
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <IconTile icon={icon} tone="success" size={48} />
        <Caption variant="small" style={layout.fill}>
          {message}
        </Caption>
      </View>
      <Button variant="tonal" size="compact" {...action} />
    </Card>
  );
}
