import { t } from 'i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { UNKNOWN_FIGURE } from '../i18n/figures';
import { gaps, type ColorName } from '../theme';
import { getReadableWidth } from './figureWidth';
import FittedFigure, { type FittedFigureProps } from './FittedFigure';
import ThemedText from './ThemedText';

export type LabeledFigureProps = FittedFigureProps & {
  label: string;
  /** Replaces `label` for screen readers, where the visible label relies on its context. */
  accessibilityLabel?: string;
  labelColor?: ColorName;
  layout?: 'stacked' | 'inline';
  style?: StyleProp<ViewStyle>;
};

/** A figure and its label, which a screen reader reads as one element. */
export default function LabeledFigure({
  label,
  accessibilityLabel = label,
  labelColor = 'textMuted',
  layout = 'stacked',
  style,
  ...figureProps
}: LabeledFigureProps) {
  const { value } = figureProps;
  const spokenValue = value === UNKNOWN_FIGURE ? t('common.unknownFigure') : value;
  const isInline = layout === 'inline';
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labeledFigure', { label: accessibilityLabel, value: spokenValue })}
      style={[isInline && styles.inline, style]}
    >
      <ThemedText
        variant="caption"
        color={labelColor}
        style={!isInline && { textAlign: figureProps.align }}
      >
        {label}
      </ThemedText>
      {isInline ? (
        <View style={[styles.inlineFigure, { flexBasis: getReadableWidth(value) }]}>
          <FittedFigure align="right" {...figureProps} />
        </View>
      ) : (
        <FittedFigure {...figureProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gaps.small },
  inlineFigure: { flexGrow: 1, flexShrink: 1 },
});
