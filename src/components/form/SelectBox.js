import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { CARD_PADDING } from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';
import { useInputBoxStyle } from './useInputBoxStyle';

/** Looks like an input, shows `text` or `placeholder`, and opens a chooser on press. */
export default function SelectBox({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  iconColor = 'textMuted',
  hasError,
  ...props
}) {
  const boxStyle = useInputBoxStyle({ hasError });
  return (
    <Touchable aria-label={`${label}: ${text ?? placeholder}`} style={boxStyle} {...props}>
      <Typography color={text ? 'text' : 'textMuted'} style={styles.text}>
        {text ?? placeholder}
      </Typography>
      <View style={styles.icon}>
        <Icon name={icon} color={iconColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingLeft: CARD_PADDING, paddingVertical: spacing.sm },
  icon: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});
