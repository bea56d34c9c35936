import { useFormContext, useWatch } from 'react-hook-form';

import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** Chips that each fill the text field `name` with one of `suggestions`. */
export default function SuggestionChips({ name, suggestions }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipRow>
  );
}
