import { Children } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { layout } from '../theme/layout';

/** Lays its children out in equal columns, or under each other where space is short. */
export default function Columns({ children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? layout.stack : layout.columns}>
      {Children.map(children, (child) => (
        <View style={!isNarrow && layout.fill}>{child}</View>
      ))}
    </View>
  );
}
