import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import Tappable from './Tappable';

type GlyphButtonProps = {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  testID?: string;
};

export default function GlyphButton({ icon, label, onPress, color, testID }: GlyphButtonProps) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} testID={testID} style={styles.button}>
      <Glyph name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
