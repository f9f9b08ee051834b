import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { defineStyles, gaps } from '../theme';
import ChoiceButtons, { type SingleChoiceProps } from './ChoiceButtons';
import ScrollEdgeHint from './ScrollEdgeHint';
import { useChoiceScroll } from './useChoiceScroll';

// An overflow up to this width hides only padding.
const OVERFLOW_TOLERANCE = gaps.page;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** A full-width row of views under a header, with a hint at each edge that has more. */
export default function UnderlineTabs<Value extends string>({
  accessibilityLabel,
  ...choiceProps
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const { scrollViewRef, handleChoiceLayout } = useChoiceScroll(choiceProps.selectedValue);
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={accessibilityLabel}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        <ChoiceButtons
          {...choiceProps}
          onChoiceLayout={handleChoiceLayout}
          variant="strong"
          style={styles.tab}
          selectedStyle={styles.selectedTab}
        />
      </ScrollView>
      {scrollOffset > OVERFLOW_TOLERANCE && <ScrollEdgeHint edge="left" />}
      {contentWidth - rowWidth - scrollOffset > OVERFLOW_TOLERANCE && (
        <ScrollEdgeHint edge="right" />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  content: { gap: gaps.tight, paddingHorizontal: gaps.small },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tight,
    paddingHorizontal: gaps.medium,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.primary },
}));
