import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { later } from './later.js';

const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const MODAL = Platform.OS === 'web' ? {} : TransitionPresets.ModalSlideFromBottomIOS;

/** A stack of screens by name. It opens on `First` if there is one, and otherwise on the first name. */
export function createStack({ First, screens, modals = [] }) {
  const { Navigator, Screen } = createStackNavigator();
  const routes = [...screens, ...modals].map((name) => (
    <Screen
      key={name}
      name={name}
      component={later(name)}
      options={modals.includes(name) ? MODAL : undefined}
    />
  ));
  return function Stack() {
    return (
      <Navigator screenOptions={OPTIONS}>
        {First && <Screen name={First.name} component={First.component} />}
        {routes}
      </Navigator>
    );
  };
}
