export { default as interRegular } from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
export { default as interSemibold } from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
export { default as interBold } from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
export { default as ionicons } from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
