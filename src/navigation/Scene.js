import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Provider, useStore } from 'react-redux';

const CATCH_UP_MS = 150;

/** The same store, except that a screen out of sight hears of a change once the one in sight has shown it. */
function unhurried(store, navigation) {
  function subscribe(listener) {
    let timer = null;
    function catchUp() {
      clearTimeout(timer);
      timer = null;
      listener();
    }
    const stops = [
      store.subscribe(() => {
        if (navigation.isFocused()) catchUp();
        else timer ??= setTimeout(catchUp, CATCH_UP_MS);
      }),
      navigation.addListener('focus', catchUp),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }
  return { ...store, subscribe };
}

/** Holds one screen. A browser keeps covered screens on the page, where the keyboard would reach them. */
export default function Scene({ navigation, children }) {
  const store = useStore();
  const [ownStore] = useState(() => unhurried(store, navigation));
  const focused = useIsFocused();
  return (
    <View style={[styles.scene, !focused && styles.covered]}>
      <Provider store={ownStore}>{children}</Provider>
    </View>
  );
}

export const inScene = ({ navigation, children }) => <Scene navigation={navigation}>{children}</Scene>;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
