import { View } from 'react-native';
import { MAX_RATING, MIN_AT_RISK_RATING, MIN_NORMAL_RATING } from '../../../core/health';
import ThemedText from '../../components/ThemedText';
import { formatCount } from '../../i18n/figures';
import { defineStyles, gaps, radii, usePalette } from '../../theme';

const MARKER_SIZE = 16;
const TRACK_HEIGHT = 6;

// The two low bands are drawn wider than their share, since they are where a change matters.
const BANDS = [
  { from: 0, to: MIN_AT_RISK_RATING, tone: 'error', flex: 1 },
  { from: MIN_AT_RISK_RATING, to: MIN_NORMAL_RATING, tone: 'warning', flex: 1 },
  { from: MIN_NORMAL_RATING, to: MAX_RATING, tone: 'success', flex: 3 },
] as const;

/** Amazon's three rating bands, with a marker at `rating`. The figure above it says the same. */
export default function RatingScale({ rating }: { rating: number }) {
  const styles = useStyles();
  const palette = usePalette();
  const activeBand = BANDS.findLast(({ from }) => rating >= from);
  return (
    <View aria-hidden style={styles.scale}>
      {BANDS.map((band) => {
        const { from, to, tone, flex } = band;
        const backgroundColor = palette[tone];
        const isActive = band === activeBand;
        const percent = (100 * (rating - from)) / (to - from);
        return (
          <View key={tone} style={[styles.band, { flex, zIndex: isActive ? 1 : 0 }]}>
            <View style={[styles.track, { backgroundColor, opacity: isActive ? 1 : 0.25 }]} />
            {isActive && <View style={[styles.marker, { backgroundColor, left: `${percent}%` }]} />}
            <ThemedText variant="tag" color="textMuted">
              {formatCount(from)}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  scale: { flexDirection: 'row', gap: 3, marginTop: gaps.tight },
  band: { gap: gaps.small },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.card,
  },
}));
