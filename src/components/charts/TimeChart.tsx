import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { UNKNOWN_FIGURE } from '../../i18n/figures';
import { defineStyles, gaps, radii } from '../../theme';
import Glyph from '../Glyph';
import Tappable from '../Tappable';
import type { ChartPoint } from './chartGeometry';
import ChartPlot from './ChartPlot';
import PointRow, { type PointDescription } from './PointRow';

const MAX_SPOKEN_POINT_COUNT = 14;
const STEP_BUTTONS = [
  { name: 'previous', icon: 'chevron-left', indexOffset: -1 },
  { name: 'next', icon: 'chevron-right', indexOffset: 1 },
] as const;

/** How a chart reads its items. Text is formatted only for the few items that are shown. */
export type ChartSeries<Item> = {
  items: Item[];
  getPoint: (item: Item) => ChartPoint;
  getTimeLabel: (item: Item) => string;
  describeItem: (item: Item) => PointDescription;
  listDetails: (item: Item) => string[];
};

function findHighestIndex(points: ChartPoint[]): number {
  const values = points.map(({ value }) => value ?? -Infinity);
  return values.indexOf(Math.max(...values));
}

/** Bars, or a line for many points, over a readout of the selected point's exact figures. */
export default function TimeChart<Item>({
  title,
  series,
}: {
  title: string;
  series: ChartSeries<Item>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { items, getPoint, getTimeLabel, describeItem, listDetails } = series;
  const points = useMemo(() => items.map(getPoint), [items, getPoint]);
  // Until the seller chooses a point, the selection follows the last one.
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const selectedIndex = Math.min(chosenIndex, items.length - 1);
  const selectedItem = items[selectedIndex];
  if (!selectedItem) return null;

  function getSpokenText(index: number): string {
    const item = items[index];
    if (!item) return '';
    const { dates, value, caveat } = describeItem(item);
    const spokenValue = value === UNKNOWN_FIGURE ? t('common.unknownFigure') : value;
    const text = t('common.labeledFigure', { label: dates, value: spokenValue });
    return caveat ? `${text} (${caveat})` : text;
  }

  function handleStep(index: number): void {
    setChosenIndex(index);
    AccessibilityInfo.announceForAccessibility(getSpokenText(index));
  }

  const spokenValues =
    items.length <= MAX_SPOKEN_POINT_COUNT
      ? items.map((_, index) => getSpokenText(index)).join('; ')
      : t('analytics.chart.summary', {
          first: getSpokenText(0),
          highest: getSpokenText(findHighestIndex(points)),
          last: getSpokenText(items.length - 1),
        });

  return (
    <>
      <ChartPlot
        points={points}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
        getTimeLabel={(index) => getTimeLabel(items[index] ?? selectedItem)}
        accessibilityLabel={t('analytics.chart.label', { title, values: spokenValues })}
      />
      <View style={styles.readout} testID="chart-readout">
        <PointRow {...describeItem(selectedItem)} details={listDetails(selectedItem)} />
        {STEP_BUTTONS.map(({ name, icon, indexOffset }) => (
          <Tappable
            key={name}
            aria-label={t(`analytics.chart.${name}`)}
            disabled={!items[selectedIndex + indexOffset]}
            onPress={() => handleStep(selectedIndex + indexOffset)}
            style={styles.stepButton}
          >
            <Glyph name={icon} size={24} />
          </Tappable>
        ))}
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: gaps.small,
    paddingLeft: gaps.large,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  stepButton: { alignItems: 'center', justifyContent: 'center' },
}));
