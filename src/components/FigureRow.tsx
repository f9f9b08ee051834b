import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from '../theme';

/** Holds `FigureColumn`s side by side, and wraps them when large text leaves too little room. */
export default function FigureRow({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
});
