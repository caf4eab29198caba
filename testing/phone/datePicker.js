import { View } from 'react-native';

function checked(props) {
  if (!(props.value instanceof Date) || Number.isNaN(props.value.getTime())) {
    throw new Error('The date picker needs a valid Date as its `value`.');
  }
  return props;
}

/** Android's dialog. A test picks a day by calling a handler from `open.mock.lastCall`. */
export const DateTimePickerAndroid = { open: jest.fn(checked), dismiss: jest.fn() };

/** iOS's inline picker. A test picks a day with `fireEvent` on the test id "date-picker". */
export default function DateTimePicker(props) {
  return <View testID="date-picker" {...checked(props)} />;
}
