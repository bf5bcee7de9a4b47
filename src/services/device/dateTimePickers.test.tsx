import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '@/services/display';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_VALUE = new Date(2027, 2, 1);
const SELECTED_VALUE = new Date(2027, 2, 31);

function buildProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: INITIAL_VALUE,
    colorScheme: 'dark',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  it('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} value={new Date()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms through the latest callback', () => {
    const latestProps = buildProps();
    render(<AndroidDateTimePicker {...buildProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);

    getDialogOptions().onValueChange({}, SELECTED_VALUE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it.each(['onDismiss', 'onError'] as const)('cancels after %s', (callbackName) => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  it('calls no callback after unmount', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);
    screen.unmount();

    getDialogOptions().onDismiss();

    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('IosDateTimePicker', () => {
  function renderWithSelection(): DateTimePickerProps {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, SELECTED_VALUE);
    return props;
  }

  it('confirms the selected value on Done', () => {
    const props = renderWithSelection();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  it('discards the selected value on Cancel', () => {
    const props = renderWithSelection();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('applies colorScheme to the native picker', () => {
    renderWithSelection();

    expect(screen.UNSAFE_getByType(NativeDateTimePicker).props.themeVariant).toBe('dark');
  });
});
