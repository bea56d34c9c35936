import Row from './Row';
import SelectionMark from './SelectionMark';

/** `role` is 'checkbox' or 'radio'. */
export default function SelectableRow({ role = 'checkbox', isSelected, ...props }) {
  return (
    <Row role={role} aria-checked={isSelected} tone={isSelected ? 'success' : 'neutral'} {...props}>
      <SelectionMark isSelected={isSelected} size={props.isLarge ? 34 : 26} />
    </Row>
  );
}
