import { fireEvent, render, screen } from '@testing-library/react-native';
import { StillInput } from './sheetInputs';

test('an input in a sheet keeps what is typed until its value catches up, and then follows the value', () => {
  const onChangeText = jest.fn();
  const input = (value) => <StillInput aria-label="Max price" value={value} onChangeText={onChangeText} />;
  const box = () => screen.getByLabelText('Max price');
  render(input('8'));

  fireEvent.changeText(box(), '8k');
  expect(onChangeText).toHaveBeenCalledWith('8k');
  expect(box()).toHaveDisplayValue('8k');

  screen.rerender(input('8k'));
  screen.rerender(input('£8,000'));
  expect(box()).toHaveDisplayValue('£8,000');
});
