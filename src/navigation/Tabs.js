import { AboveTabsContext } from '../components/AboveTabsContext.js';
import HomeScreen from '../screens/HomeScreen.js';
import { createStack } from './createStack.js';
import { later } from './later.js';
import { createBottomTabNavigator } from './navigators';
import { inScene } from './Scene.js';
import TabBar from './TabBar.js';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
  ['Home', HomeScreen, 'tabs.home', 'home'],
  [
    'InventoryTab',
    createStack({ screens: ['Inventory', 'Browse', 'Place', 'History'] }),
    'tabs.inventory',
    'file-tray-stacked',
  ],
  ['Add', later('Add'), 'tabs.add', 'add-circle'],
  ['Insights', later('Insights'), 'tabs.insights', 'stats-chart'],
  ['Settings', later('Settings'), 'tabs.settings', 'settings'],
];

export default function Tabs() {
  return (
    <AboveTabsContext value>
      <Navigator
        screenLayout={inScene}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(([name, component, titleKey, icon]) => (
          <Screen key={name} name={name} component={component} options={{ titleKey, icon }} />
        ))}
      </Navigator>
    </AboveTabsContext>
  );
}
