import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';

/** A screen's leading card, in the colours of the Dashboard's headline. */
export default function HeroCard({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: gaps.medium,
    padding: gaps.page,
    borderRadius: radii.headline,
    backgroundColor: palette.headline,
  },
}));
