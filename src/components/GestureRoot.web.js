// A browser needs no root for gestures, and importing one would put Reanimated before the first paint.
export { View as default } from 'react-native';
