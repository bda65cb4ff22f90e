import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { createI18n } from '@/i18n/i18n';
import * as en from '@/i18n/locales/en';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openPicker(mode, value) {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en', en)}>
      <NativeDatePicker mode={mode} label="Filed on" value={value} onChange={onChange} />
    </I18nextProvider>,
  );
  await pressButton('Filed on');
  const [pickerProps] = (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  return { onChange, pickerProps };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-04-19T10:00') }));

test.each([
  ['date', '2026-02-10', '2026-02-10T12:00', '2026-03-01T00:20', '2026-03-01'],
  ['date', '', '2026-04-19T10:00', '2026-03-01T23:50', '2026-03-01'],
  ['time', '09:05', '2026-04-19T09:05', '2026-04-19T16:30', '16:30'],
])(
  'a %s of "%s" opens at %s, and the local reading of %s is returned',
  async (mode, value, initial, chosen, expected) => {
    const { onChange, pickerProps } = await openPicker(mode, value);
    expect(pickerProps).toMatchObject({ mode, value: new Date(initial) });
    expect(pickerProps).not.toHaveProperty('timeZoneName');
    expect(pickerProps).not.toHaveProperty('onChange');
    await act(async () => pickerProps.onValueChange({ nativeEvent: {} }, new Date(chosen)));
    if (isIos) await pressButton('Done');
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);

test('dismissing the picker changes nothing', async () => {
  const { onChange, pickerProps } = await openPicker('date', '2026-02-10');
  if (isIos) {
    await act(async () =>
      pickerProps.onValueChange({ nativeEvent: {} }, new Date('2026-03-01T12:00')),
    );
    await pressButton('Close');
  } else pickerProps.onDismiss?.();
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
