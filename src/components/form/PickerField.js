import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/useColors';
import Button from '../Button';
import Sheet from '../overlay/Sheet';
import Field from './Field';
import OptionField from './OptionField';
import SelectBox from './SelectBox';

function NativePicker({ label, options, value, onChange, ...props }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      {...props}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

function WheelSheet({ title, options, value, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => onClose({ value: selectedValue })} />}
      onClose={onClose}
    >
      <NativePicker
        label={title}
        options={options}
        value={selectedValue}
        onChange={setSelectedValue}
        itemStyle={{ color: colors.text }}
      />
    </Sheet>
  );
}

/**
 * The platform's picker behind the app's own field: a wheel in a sheet on iOS, and on Android an
 * invisible control that opens the system dialog. Option values must be strings.
 */
export default function PickerField({ action, ...props }) {
  if (Platform.OS === 'ios')
    return <OptionField action={action} SheetComponent={WheelSheet} {...props} />;
  const { label, options, value } = props;
  return (
    <Field label={label} action={action}>
      <View>
        <SelectBox
          aria-hidden
          label={label}
          text={options.find((option) => option.value === value)?.label}
        />
        <NativePicker style={[StyleSheet.absoluteFill, styles.invisible]} {...props} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
});
