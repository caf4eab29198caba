export default {
  title: 'Reminders',
  when: {
    today: 'today',
    tomorrow: 'tomorrow',
    yesterday: 'yesterday',
    ahead: 'in {{count}} days',
    ago: '{{count}} days ago',
  },
  notification: {
    expiry: '{{name}} expires {{when}}',
    expiryPast: '{{name}} expired {{when}}',
    renewal: '{{name}} renews {{when}}',
    renewalPast: '{{name}} was due for renewal {{when}}',
    estimate: '{{name}} probably renews {{when}}',
    estimatedDate: 'Estimated for {{date}}',
    shared: '{{count}} items to check',
    andMore: 'and {{count}} more',
    keepComing: 'Open the app to keep reminders coming',
  },
  action: { used: 'Used', renew: 'Renew', snooze: 'Remind me tomorrow' },
  event: { expiry: '{{name}} expires', renewal: '{{name}} renews' },
};
