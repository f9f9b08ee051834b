import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import NativeDateField from './NativeDateField';

const onChange = jest.fn();
const openDialog = NativeModules.RNCDatePicker.open;
const getLocalTimeMs = (dateTime: string) => new Date(dateTime).getTime();

beforeEach(() =>
  render(<NativeDateField label="Start date" value="2027-01-05" onChange={onChange} />),
);

if (Platform.OS === 'ios') {
  test('shows the day in an inline compact picker', () => {
    expect(screen.getByLabelText('Start date').props).toMatchObject({
      displayIOS: 'compact',
      date: getLocalTimeMs('2027-01-05T12:00:00'),
    });
  });

  test.each(['00:10', '23:50'])('reports the local day of a date picked at %s', async (time) => {
    await fireEvent(screen.getByLabelText('Start date'), 'change', {
      nativeEvent: { timestamp: getLocalTimeMs(`2027-01-02T${time}:00`) },
    });

    expect(onChange.mock.calls).toEqual([['2027-01-02']]);
  });
} else {
  const pressField = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Start date, Jan 5, 2027' }));

  test('opens no dialog until it is pressed', () => {
    expect(openDialog).not.toHaveBeenCalled();
  });

  test('reports the day chosen in the dialog', async () => {
    openDialog.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: getLocalTimeMs('2027-01-02T23:50:00'),
    });

    await pressField();

    expect(onChange.mock.calls).toEqual([['2027-01-02']]);
  });

  test('keeps the day when the dialog is dismissed', async () => {
    openDialog.mockResolvedValueOnce({ action: 'dismissedAction' });

    await pressField();

    expect(openDialog.mock.calls).toMatchObject([
      [{ value: getLocalTimeMs('2027-01-05T12:00:00') }],
    ]);
    expect(onChange).not.toHaveBeenCalled();
  });
}
