import { View } from 'react-native';

/** A list reuses its cells out of order, so each tells the keyboard its place. public/index.html has the rest. */
export default function ListCell({ index, style, ...props }) {
  return <View {...props} dataSet={{ cell: '' }} style={[style, { readingOrder: String(index) }]} />;
}
