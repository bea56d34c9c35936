import Button from '../Button';
import RowGroup from '../RowGroup';
import SelectableRow from '../SelectableRow';
import Sheet from './Sheet';

/**
 * Closes with the chosen one of `options` (`{ value, label, icon }`), or with `footerOption`, which
 * is shown as a button.
 */
export default function OptionSheet({ title, options, footerOption, value, onClose }) {
  const footer = footerOption && (
    <Button
      variant="tonal"
      icon={footerOption.icon}
      label={footerOption.label}
      onPress={() => onClose(footerOption)}
    />
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <SelectableRow
            key={option.value}
            role="radio"
            icon={option.icon}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => onClose(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
