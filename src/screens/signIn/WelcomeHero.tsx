import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import ThemedText from '../../components/ThemedText';
import { defineStyles, gaps, radii, usePalette } from '../../theme';

const MARK_SIZE = 132;
const RING_RADII = [58, 92, 130, 172, 218];
const RINGS_SIZE = 440;
const BAR_HEIGHTS = [14, 22, 18, 30, 26, 40, 34, 50, 44, 62, 58, 78, 72, 100];

/** The bell, ringing over rising sales. It takes the height that the rest of Welcome leaves. */
export default function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.bars}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${BAR_HEIGHTS.length * 10} 100`}
          preserveAspectRatio="none"
        >
          {BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={index}
              x={index * 10 + 1}
              y={100 - height}
              width={8}
              height={height}
              fill={palette.onFill}
              opacity={0.05}
            />
          ))}
        </Svg>
      </View>
      <View aria-hidden style={styles.emblem}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={styles.layer}>
          {RING_RADII.map((radius, index) => (
            <Circle
              key={radius}
              cx={RINGS_SIZE / 2}
              cy={RINGS_SIZE / 2}
              r={radius}
              fill={palette.headlineAccent}
              fillOpacity={0.035}
              stroke={palette.headlineAccent}
              strokeOpacity={0.24 / (index + 1)}
            />
          ))}
        </Svg>
        <Image source={require('../../../assets/mark.png')} style={[styles.layer, styles.mark]} />
      </View>
      <ThemedText role="heading" variant="amount" color="onFill">
        {t('common.appName')}
      </ThemedText>
      <ThemedText variant="heading" color="headlineMuted" style={styles.tagline}>
        {t('signIn.tagline')}
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.small,
    padding: gaps.page,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: palette.headline,
  },
  bars: { ...StyleSheet.absoluteFill, top: '55%' },
  emblem: { width: 84, height: 84, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  tagline: { maxWidth: 280, textAlign: 'center' },
}));
