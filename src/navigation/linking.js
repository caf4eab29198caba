/** Paths must not collide with the API's, since one server answers both. */
export const linking = {
  prefixes: ['expirytracker://'],
  filter: (url) => !url.includes('signed-in'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          InventoryTab: {
            path: 'inventory',
            initialRouteName: 'Inventory',
            screens: { Inventory: '', Browse: 'browse', Place: 'place', History: 'history' },
          },
          Add: 'add',
          Insights: 'insights',
          Settings: 'settings',
        },
      },
      ItemDetail: 'item/:id',
      ItemForm: 'edit',
      Due: { path: 'due', parse: { ids: (ids) => ids.split(',') } },
      Templates: 'templates',
      TemplateForm: 'templates/edit',
      Spaces: 'spaces',
      SpaceForm: 'spaces/edit',
      Family: 'spaces/family',
      Devices: 'settings/devices',
      Refused: 'settings/refused',
      Paywall: 'settings/plan',
      Scan: 'add/scan',
      ScanReview: 'add/review',
    },
  },
};
