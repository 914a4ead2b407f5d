import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(onSelect = jest.fn()) {
  return (
    <NativeDatePicker
      value="2027-05-13"
      minDate="2027-05-01"
      maxDate="2027-05-31"
      accentColor="#0B5D3B"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function renderPicker(platform, onSelect?) {
  jest.replaceProperty(Platform, 'OS', platform);
  return render(buildPicker(onSelect));
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', DateTimePicker],
  ['android', DateTimePickerAndroid.open],
])('on %s', (platform, pickerMock) => {
  test('passes local dates whose range includes both ends', () => {
    renderPicker(platform);

    expect(pickerMock.mock.lastCall[0]).toMatchObject({
      value: new Date(2027, 4, 13),
      minimumDate: new Date(2027, 4, 1),
      maximumDate: new Date(2027, 4, 31, 23, 59, 59, 999),
    });
  });

  test('reports the selection as a local date', () => {
    const onSelect = jest.fn();
    renderPicker(platform, onSelect);

    pickerMock.mock.lastCall[0].onValueChange({}, new Date(2027, 4, 20, 23, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-05-20');
  });
});

describe("Android's dialog", () => {
  test('is not reopened by a render with new callbacks', () => {
    const { rerender } = renderPicker('android');

    rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest onSelect', () => {
    const { rerender } = renderPicker('android');
    const latestOnSelect = jest.fn();
    rerender(buildPicker(latestOnSelect));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 4, 20));

    expect(latestOnSelect).toHaveBeenCalledTimes(1);
  });

  test('is dismissed on unmount', () => {
    renderPicker('android').unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
