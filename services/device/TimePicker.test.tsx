import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import { AndroidTimePicker } from './AndroidTimePicker';
import { IosTimePicker } from './IosTimePicker';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 14, 7, 5);

function renderPicker(
  Picker,
  { language = 'en', uses24hourClock = true } = {},
) {
  useCalendars.mockReturnValue([{ uses24hourClock }]);
  const i18n = createInstance();
  i18n.init({ lng: language, resources: {} });
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Picker value="23:30" accessibilityLabel="Start" onChange={onChange} />
    </I18nextProvider>,
  );
  return onChange;
}

describe('IosTimePicker', () => {
  test("shows the value in the app's language", () => {
    renderPicker(IosTimePicker, { language: 'ja' });
    const { value, locale } = screen.getByLabelText('Start').props;
    expect([value.getHours(), value.getMinutes(), locale]).toEqual([
      23,
      30,
      'ja',
    ]);
  });

  test('reports the picked time as HH:mm', () => {
    const onChange = renderPicker(IosTimePicker);
    fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('07:05');
  });
});

describe('AndroidTimePicker', () => {
  test.each([
    ['en', true, '23:30'],
    ['en', false, '11:30 PM'],
    ['ja', false, '午後11:30'],
  ])(
    'in %s with uses24hourClock %s shows %s',
    (language, uses24hourClock, expected) => {
      renderPicker(AndroidTimePicker, { language, uses24hourClock });
      expect(screen.getByRole('button', { name: 'Start' })).toHaveTextContent(
        expected,
      );
    },
  );

  test('reports the time picked in the dialog as HH:mm', () => {
    const onChange = renderPicker(AndroidTimePicker);
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('07:05');
  });
});
