import { PixelRatio } from 'react-native';
import { sumBy } from '../../core/lists';

// Upper bounds for the heaviest weight of the system fonts, in em.
const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.34;
const LETTER_WIDTH_EM = 0.78;
const MIN_READABLE_FONT_SIZE = 13;

function getCharacterWidthEm(character: string): number {
  if (/\d/.test(character)) return DIGIT_WIDTH_EM;
  return /[\s.,’]/.test(character) ? SEPARATOR_WIDTH_EM : LETTER_WIDTH_EM;
}

export function estimateWidthEm(figure: string): number {
  return sumBy([...figure], getCharacterWidthEm);
}

/** In less than this width, a layout should wrap rather than shrink the figure further. */
export function getReadableWidth(figure: string): number {
  return estimateWidthEm(figure) * MIN_READABLE_FONT_SIZE * PixelRatio.getFontScale();
}
