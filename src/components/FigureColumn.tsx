import { PixelRatio } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';
import LabeledFigure, { type LabeledFigureProps } from './LabeledFigure';

// Fits "Conversion", the longest word of any column's label.
const DEFAULT_MIN_WIDTH = 66;

/** One figure of a `FigureRow`. `minWidth` follows the text size, and sets its share of the row. */
export default function FigureColumn({
  minWidth = DEFAULT_MIN_WIDTH,
  ...figureProps
}: Omit<LabeledFigureProps, 'layout' | 'style'>) {
  const scaledMinWidth = minWidth * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <LabeledFigure
      {...figureProps}
      minWidth={scaledMinWidth}
      style={{ flexBasis: scaledMinWidth, flexGrow: minWidth, justifyContent: 'space-between' }}
    />
  );
}
