import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { TODAY_URL } from '../../core/appLinks';
import { gaps, radii, textStyles } from '../theme';
import type { WidgetColors } from './widgetColors';
import { describeWidgetContent, limitFigures } from './widgetContent';
import type { WidgetContent } from './widgetPublisher';

const CAPTION_HEIGHT = 15;
/** The padding, the header, the note and the status. */
const RESERVED_HEIGHT = 2 * gaps.large + 3 * CAPTION_HEIGHT;
const MIN_FIGURE_HEIGHT = 22;
const MAX_FIGURE_HEIGHT = 64;
const FONT_SIZE_PER_HEIGHT = 0.75;
const DIGIT_WIDTH_PER_HEIGHT = 0.44;

type FittedLineProps = {
  text: string;
  color: HexColor;
  height?: number;
  variant?: 'tag' | 'amount';
  textAlign?: 'left' | 'right';
};

type Props = { content: WidgetContent; colors: WidgetColors; width: number; height: number };

// Android shrinks text only within a fixed size, so the system's font scale cannot apply.
function FittedLine(props: FittedLineProps) {
  const { text, color, height = CAPTION_HEIGHT, variant = 'tag', textAlign = 'left' } = props;
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{
        width: 'match_parent',
        height,
        color,
        textAlign,
        fontSize: height * FONT_SIZE_PER_HEIGHT,
        fontWeight: textStyles[variant].fontWeight,
        adjustsFontSizeToFit: true,
      }}
    />
  );
}

/** The library calls this as a plain function and draws the result to a bitmap: no hooks. */
export default function AndroidTodayWidget({ content, colors, width, height }: Props) {
  const availableHeight = Math.max(MIN_FIGURE_HEIGHT, height - RESERVED_HEIGHT);
  const { figures, note } = limitFigures(content, Math.floor(availableHeight / MIN_FIGURE_HEIGHT));
  // Sized for the longest figure, so that the lines do not each shrink to a different size.
  const digitWidth = (width - 2 * gaps.large) / Math.max(...figures.map(({ length }) => length));
  const figureHeight = Math.floor(
    Math.min(
      MAX_FIGURE_HEIGHT,
      availableHeight / figures.length,
      Math.max(MIN_FIGURE_HEIGHT, digitWidth / DIGIT_WIDTH_PER_HEIGHT),
    ),
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={describeWidgetContent(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: gaps.large,
        borderRadius: radii.headline,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
        <TextWidget
          text={content.title.toUpperCase()}
          allowFontScaling={false}
          style={{ ...textStyles.tag, color: colors.title, marginRight: gaps.tight }}
        />
        <FittedLine text={content.day} color={colors.caption} textAlign="right" />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flex: 1, justifyContent: 'center' }}>
        {figures.map((figure) => (
          <FittedLine
            key={figure}
            text={figure}
            color={colors.figure}
            height={figureHeight}
            variant="amount"
          />
        ))}
      </FlexWidget>
      {note !== '' && <FittedLine text={note} color={colors.note} />}
      <FittedLine text={content.status} color={colors.caption} />
    </FlexWidget>
  );
}
