import Icon from './Icon';

export default function SelectionMark({ isSelected, size }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={size} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={size} color="textMuted" />
  );
}
