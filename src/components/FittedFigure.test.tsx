import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import FittedFigure from './FittedFigure';

jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

const createFigure = (value: string) => (
  <FittedFigure value={value} variant="title" minWidth={66} />
);

test('a figure that outgrows its guaranteed width shrinks to the measured one', async () => {
  await render(createFigure('12'));
  expect(screen.getByText('12')).toHaveStyle({ fontSize: 20 });

  await screen.rerender(createFigure('1234567890'));
  await fireEvent(screen.getByText('1234567890'), 'layout', {
    nativeEvent: { layout: { width: 90 } },
  });

  expect(screen.getByText('1234567890')).toHaveStyle({ fontSize: 13 });
});
