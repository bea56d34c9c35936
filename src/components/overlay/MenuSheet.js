import Caption from '../Caption';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from './Sheet';

/** `actions` are `{ icon, title, subtitle, isDestructive, onPress }`; falsy entries are left out. */
export default function MenuSheet({ title, message, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Caption variant="body">{message}</Caption>
      <RowGroup>
        {actions.filter(Boolean).map(({ isDestructive, ...action }, index) => (
          <Row
            key={index}
            tone={isDestructive ? 'danger' : 'success'}
            titleColor={isDestructive ? 'danger' : 'text'}
            {...action}
            onPress={() => onClose(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
