import { View, type ViewProps } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import Tappable from './Tappable';

type SurfaceCardProps = Pick<ViewProps, 'children' | 'style' | 'testID' | 'accessibilityHint'> & {
  onPress?: () => void;
};

export default function SurfaceCard({ style, onPress, ...viewProps }: SurfaceCardProps) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Tappable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: gaps.medium,
    padding: gaps.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
