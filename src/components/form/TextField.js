import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Field from './Field';
import TextBox from './TextBox';

/** A labeled input for the form value `name`. Return moves to the field `nextName`. */
export default function TextField({ name, nextName, label, action, hint, ...props }) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const returnKeyProps = nextName && {
    enterKeyHint: 'next',
    keepsFocus: true,
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <Field label={label} action={action} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        enterKeyHint={props.multiline ? 'enter' : 'done'}
        inputAccessoryViewButtonLabel={nextName ? t('common.continue') : t('common.done')}
        {...returnKeyProps}
        {...props}
      />
    </Field>
  );
}
