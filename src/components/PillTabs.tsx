import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, View, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import type { Choice } from './ChoiceButtons';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

const SLIDE_DURATION_MS = 200;
// The four labels fill a screen of this width, so text may scale only with the width beyond it.
const MIN_ROW_WIDTH = 320;

type PillTabsProps<Value> = {
  tabs: Choice<Value>[];
  activeValue: Value;
  onSelect: (value: Value) => void;
};

export default function PillTabs<Value extends string>({
  tabs,
  activeValue,
  onSelect,
}: PillTabsProps<Value>) {
  const styles = useStyles();
  const maxFontScale = Math.max(1, useWindowDimensions().width / MIN_ROW_WIDTH);
  const tabFrames = useRef(new Map<Value, LayoutRectangle>());
  const [pillFrame] = useState(() => ({
    left: new Animated.Value(0),
    width: new Animated.Value(0),
  }));
  // At rest the tab fills itself. The separate pill exists only while it slides between two tabs.
  const [settledValue, setSettledValue] = useState(activeValue);
  const isSliding = settledValue !== activeValue;

  useEffect(() => {
    if (settledValue === activeValue) return;
    const slideValue = (animatedValue: Animated.Value, dimension: 'x' | 'width') => {
      animatedValue.setValue(tabFrames.current.get(settledValue)?.[dimension] ?? 0);
      return Animated.timing(animatedValue, {
        toValue: tabFrames.current.get(activeValue)?.[dimension] ?? 0,
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      });
    };
    const animation = Animated.parallel([
      slideValue(pillFrame.left, 'x'),
      slideValue(pillFrame.width, 'width'),
    ]);
    animation.start(({ finished }) => finished && setSettledValue(activeValue));
    return () => animation.stop();
  }, [activeValue, settledValue, pillFrame]);

  return (
    <View role="tablist" style={styles.row}>
      {isSliding && <Animated.View style={[styles.slidingPill, pillFrame]} />}
      {tabs.map(({ value, label, testID }) => {
        const isActive = value === activeValue;
        return (
          <Tappable
            key={value}
            role="tab"
            aria-selected={isActive}
            testID={testID}
            onPress={() => onSelect(value)}
            onLayout={({ nativeEvent }) => tabFrames.current.set(value, nativeEvent.layout)}
            style={[styles.tab, isActive && !isSliding && styles.filledTab]}
          >
            <ThemedText
              variant="overline"
              color={isActive ? 'onFill' : 'textMuted'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {label}
            </ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: gaps.small,
    marginHorizontal: gaps.medium,
    marginBottom: gaps.medium,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gaps.tight,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  filledTab: { borderColor: palette.primaryFill, backgroundColor: palette.primaryFill },
  slidingPill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: palette.primaryFill,
  },
}));
