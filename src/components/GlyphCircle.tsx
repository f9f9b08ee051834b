import { View } from 'react-native';
import { defineStyles, radii } from '../theme';
import Glyph, { type GlyphName } from './Glyph';

const DIAMETER = 36;

export default function GlyphCircle({ name }: { name: GlyphName }) {
  return (
    <View style={useStyles().circle}>
      <Glyph name={name} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.infoFill,
  },
}));
