import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { TOUCH_TARGET } from '@/constants/theme';
import { createI18n } from '@/i18n/i18n';
import * as en from '@/i18n/locales/en';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openPicker(mode, value) {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en', en)}>
      <SafeAreaInsetsContext value={INSETS}>
        <NativeDatePicker
          mode={mode}
          label="Filed on"
          value={value}
          valueText={value}
          onChange={onChange}
        />
      </SafeAreaInsetsContext>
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

test('the field is a button that speaks its label and value', async () => {
  await openPicker('date', '2026-02-10');
  const field = screen.getByRole('button', { name: 'Filed on' });
  expect(field).toHaveAccessibilityValue({ text: '2026-02-10' });
  expect(field).toHaveStyle({ minHeight: TOUCH_TARGET });
});

if (isIos) {
  describe('the sheet', () => {
    function listAncestorStyles(element) {
      return element
        ? [StyleSheet.flatten(element.props.style) ?? {}, ...listAncestorStyles(element.parent)]
        : [];
    }

    test('has a heading and full-size buttons, inside the safe area', async () => {
      await openPicker('date', '2026-02-10');
      const heading = screen.getByRole('heading', { name: 'Filed on' });
      for (const name of ['Close', 'Done']) {
        const { minHeight, minWidth } = StyleSheet.flatten(
          screen.getByRole('button', { name }).props.style,
        );
        expect(Math.min(minHeight, minWidth)).toBeGreaterThanOrEqual(TOUCH_TARGET);
      }
      const sheetStyle = listAncestorStyles(heading).find((style) => 'maxHeight' in style);
      expect(sheetStyle.marginTop).toBeGreaterThan(INSETS.top);
      expect(sheetStyle.paddingBottom).toBeGreaterThan(INSETS.bottom);
    });

    test('limits the picker to its width and scrolls it, with Done outside the scroll view', async () => {
      const { pickerProps } = await openPicker('date', '2026-02-10');
      expect(pickerProps.style).toMatchObject({ maxWidth: '100%' });
      const scrollView = within(screen.UNSAFE_getByType(ScrollView));
      expect(scrollView.UNSAFE_queryAllByType(DateTimePicker)).toHaveLength(1);
      expect(scrollView.queryByRole('button', { name: 'Done' })).toBeNull();
    });

    test('closes on the VoiceOver escape gesture without calling onChange', async () => {
      const { onChange } = await openPicker('date', '2026-02-10');
      await act(async () => fireEvent(screen.getByRole('heading'), 'accessibilityEscape'));
      expect(screen.queryByRole('heading')).toBeNull();
      expect(onChange).not.toHaveBeenCalled();
    });
  });
}
