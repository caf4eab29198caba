import { useReducedMotion } from '../utils/useReducedMotion.js';
import { later } from './later.js';
import { createStackNavigator, stackOptions } from './navigators';
import { inScene } from './Scene.js';

/** A stack of screens by name. It opens on `First` if there is one, and otherwise on the first name. */
export function createStack({ First, screens, modals = [] }) {
  const { Navigator, Screen } = createStackNavigator();
  const routes = [...screens, ...modals].map((name) => (
    <Screen key={name} name={name} component={later(name)} />
  ));

  return function Stack() {
    const reducedMotion = useReducedMotion();
    const optionsOf = ({ route }) => stackOptions({ modal: modals.includes(route.name), reducedMotion });
    return (
      <Navigator screenOptions={optionsOf} screenLayout={inScene}>
        {First && <Screen name={First.name} component={First.component} />}
        {routes}
      </Navigator>
    );
  };
}
