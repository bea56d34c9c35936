import { useOverlays } from '../../hooks/useOverlays';
import OptionSheet from '../overlay/OptionSheet';
import Field from './Field';
import SelectBox from './SelectBox';

/** A labeled choice among `options` (`{ value, label }`), made in `SheetComponent`. */
export default function OptionField({
  label,
  action,
  hint,
  options,
  value,
  onChange,
  SheetComponent = OptionSheet,
}) {
  const { openOverlay } = useOverlays();

  async function chooseOption() {
    const option = await openOverlay(SheetComponent, { title: label, options, value });
    if (option) onChange(option.value);
  }

  return (
    <Field label={label} action={action} hint={hint}>
      <SelectBox
        label={label}
        text={options.find((option) => option.value === value)?.label}
        onPress={chooseOption}
      />
    </Field>
  );
}
