import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdSummary } from '../../../core/adSummary';
import { getReadableWidth } from '../../components/figureWidth';
import FittedFigure from '../../components/FittedFigure';
import ThemedText from '../../components/ThemedText';
import { formatMinorAmount } from '../../i18n/figures';
import { getNetColor } from './getNetColor';

const MAX_LARGE_LINE_COUNT = 2;

type AdAmountColumnProps = { name: 'spend' | 'net'; currencyLines: AdSummary['currencyLines'] };

/** One amount per currency under one label, which a screen reader repeats for each. */
export default function AdAmountColumn({ name, currencyLines }: AdAmountColumnProps) {
  const { t } = useTranslation();
  const align = name === 'spend' ? 'left' : 'right';
  const lines = currencyLines.map(({ currency, ...amounts }) => {
    const amountMinor = amounts[`${name}Minor`];
    return { currency, amountMinor, value: formatMinorAmount(amountMinor, currency) };
  });
  const readableWidths = lines.map(({ value }) => getReadableWidth(value));
  return (
    <View style={[styles.column, { flexBasis: Math.max(...readableWidths) }]}>
      <ThemedText aria-hidden variant="caption" color="textMuted" style={{ textAlign: align }}>
        {t(`ads.columns.${name}`)}
      </ThemedText>
      {lines.map(({ currency, amountMinor, value }) => (
        <View
          key={currency}
          accessible
          role="group"
          aria-label={t('common.labeledFigure', {
            label: t(`ads.${name}In`, { currency }),
            value: amountMinor === null ? t('common.unknownFigure') : value,
          })}
          style={styles.line}
        >
          <FittedFigure
            value={value}
            align={align}
            variant={currencyLines.length > MAX_LARGE_LINE_COUNT ? 'heading' : 'title'}
            color={name === 'net' ? getNetColor(amountMinor) : 'text'}
            testID={`headline-${name}-${currency}`}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  // Figures shrink to different sizes, and the two columns' lines must still align.
  line: { minHeight: 26, justifyContent: 'center' },
});
