import { screen, userEvent } from '@testing-library/react-native';

import { buildMeasure } from '@/lib/format/measure';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Stat } from '../Stat';
import { Switch } from '../Switch';

it.each([{ isLoading: true }, { isDisabled: true }])(
  'Button ignores a press with %j',
  async (props) => {
    const onPress = jest.fn();
    await renderWithProviders(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

it('Switch reports the opposite value', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<Switch label="Snap" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Snap', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('SegmentedControl reports the pressed option', async () => {
  const onChange = jest.fn();
  const options = ['first', 'second'].map((value) => ({ value, label: value }));
  await renderWithProviders(
    <SegmentedControl label="Order" options={options} value="first" onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith('second');
});

it('Stat has one accessibility label with its value and unit', async () => {
  await renderWithProviders(<Stat label="Distance" value={buildMeasure('11,8', 'km')} />);

  expect(screen.getByLabelText('Distance 11,8 km')).toBeOnTheScreen();
});
