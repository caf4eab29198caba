// Every screen that the first paint does not need. In a browser they arrive together, as one later download.
// Modules otherwise run at first use, and these would hold up the first opening of Inventory.
import '@shopify/flash-list';
import 'react-native-gesture-handler';
import 'react-native-reanimated';

export { recallArrangement } from '../components/inventory/arrangement.js';

export { default as Add } from '../screens/AddScreen.js';
export { default as Browse } from '../screens/BrowseScreen.js';
export { default as Devices } from '../screens/DevicesScreen.js';
export { default as Due } from '../screens/DueScreen.js';
export { default as Family } from '../screens/FamilyScreen.js';
export { default as History } from '../screens/HistoryScreen.js';
export { default as Insights } from '../screens/InsightsScreen.js';
export { default as Inventory } from '../screens/InventoryScreen.js';
export { default as ItemDetail } from '../screens/ItemDetailScreen.js';
export { default as ItemForm } from '../screens/ItemFormScreen.js';
export { default as Paywall } from '../screens/PaywallScreen.js';
export { default as Place } from '../screens/PlaceScreen.js';
export { default as Refused } from '../screens/RefusedScreen.js';
export { default as ScanReview } from '../screens/ScanReviewScreen.js';
export { default as Scan } from '../screens/ScanScreen.js';
export { default as Settings } from '../screens/SettingsScreen.js';
export { default as SpaceForm } from '../screens/SpaceFormScreen.js';
export { default as Spaces } from '../screens/SpacesScreen.js';
export { default as TemplateForm } from '../screens/TemplateFormScreen.js';
export { default as Templates } from '../screens/TemplatesScreen.js';
