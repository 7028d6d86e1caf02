import { fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayStackProvider } from '../overlays/overlay-stack.tsx';
import { SelectRow } from './select-row.tsx';
import { SwitchRow } from './switch-row.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

test("picking an option in a SelectRow's sheet reports its value and closes the sheet", async () => {
  const onChange = jest.fn();
  const options = [7, 14].map((value) => ({ value, label: `${value} days` }));
  await render(<SelectRow label="Terms" options={options} value={7} onChange={onChange} />, {
    wrapper: OverlayStackProvider,
  });
  await fireEvent.press(screen.getByLabelText('Terms: 7 days'));

  await fireEvent.press(screen.getByText('14 days'));

  expect(onChange.mock.calls).toEqual([[14]]);
  expect(screen.queryByText('14 days')).toBeNull();
});

test.each([true, false])("a tap on a SwitchRow's label toggles value %s", async (value) => {
  const onChange = jest.fn();
  await render(<SwitchRow label="Reminders" value={value} onChange={onChange} />);

  await fireEvent.press(screen.getByText('Reminders'));

  expect(onChange.mock.calls).toEqual([[!value]]);
});
