import { Text } from 'react-native';

import { fontFamilies } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** The name and quantity, for use inside a text element. */
export default function ItemName({ item: { name, quantity } }) {
  const quantityStyle = { color: useColors().textMuted, fontFamily: fontFamilies.medium };
  return (
    <>
      {name}
      {quantity > 1 && <Text style={quantityStyle}>{`\u00a0×\u00a0${quantity}`}</Text>}
    </>
  );
}
