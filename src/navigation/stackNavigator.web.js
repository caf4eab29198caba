import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/**
 * A browser has no transitions or back swipe, so the library's cards would only slow it down. They also
 * hide a covered screen in a way that makes a list measure its rows as empty and then draw them all.
 */
function StackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index} style={StyleSheet.absoluteFill}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);

export const stackOptions = () => ({});
