export { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
export { createStackNavigator } from '@react-navigation/stack';

const CARD = { headerShown: false };
const STILL = { ...CARD, animation: 'none' };
const MODAL = { ...CARD, animation: 'slide_from_bottom', gestureDirection: 'vertical' };

export function stackOptions({ modal, reducedMotion }) {
  if (reducedMotion) return STILL;
  return modal ? MODAL : CARD;
}
