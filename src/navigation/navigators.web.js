import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// A browser has no transitions or back swipe, so the library's views would only slow it down. Its stack also
// hides a covered screen in a way that makes a list measure its rows as empty and then draw them all.

function Layers({ routes, state, descriptors }) {
  const { key: top } = state.routes[state.index];
  return (
    <View style={styles.layers}>
      {routes.map(({ key }) => (
        <View
          key={key}
          aria-hidden={key !== top}
          style={[StyleSheet.absoluteFill, key === top && styles.top]}
        >
          {descriptors[key].render()}
        </View>
      ))}
    </View>
  );
}

function StackNavigator(props) {
  const { NavigationContent, ...stack } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Layers routes={stack.state.routes} {...stack} />
    </NavigationContent>
  );
}

function TabNavigator({ tabBar, ...props }) {
  const { NavigationContent, ...tabs } = useNavigationBuilder(TabRouter, props);
  const { routes, index, preloadedRouteKeys } = tabs.state;
  const [drawn, setDrawn] = useState([]);
  const added = [routes[index].key, ...preloadedRouteKeys].filter((key) => !drawn.includes(key));
  if (added.length > 0) setDrawn([...drawn, ...added]);
  return (
    <NavigationContent>
      <Layers routes={routes.filter(({ key }) => drawn.includes(key))} {...tabs} />
      {tabBar(tabs)}
    </NavigationContent>
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);
export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);
export const stackOptions = () => ({});

const styles = StyleSheet.create({ layers: { flex: 1 }, top: { zIndex: 1 } });
