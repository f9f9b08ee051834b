import { getTextScale } from '../theme';
import LabeledFigure, { type LabeledFigureProps } from './LabeledFigure';

// Fits "Conversion", the longest word of any column's label.
const DEFAULT_MIN_WIDTH = 66;

/** One figure of a `FigureRow`. `minWidth` follows the text size, and sets its share of the row. */
export default function FigureColumn({
  minWidth = DEFAULT_MIN_WIDTH,
  align,
  ...figureProps
}: Omit<LabeledFigureProps, 'layout' | 'style'>) {
  const textScale = getTextScale();
  const scaledMinWidth = minWidth * textScale;
  return (
    <LabeledFigure
      {...figureProps}
      // Larger text can wrap the row, where mixed alignments would zigzag.
      align={textScale > 1 ? 'left' : align}
      minWidth={scaledMinWidth}
      style={{ flexBasis: scaledMinWidth, flexGrow: minWidth, justifyContent: 'space-between' }}
    />
  );
}
