// Part of the service worker, which is where a browser reports a tap on a notification.

async function openReminder(notificationId) {
  const tabs = await clients.matchAll({ type: 'window' });
  if (tabs.length === 0) return clients.openWindow(`/?${new URLSearchParams({ reminder: notificationId })}`);
  // Only the tab that holds the database listens.
  for (const tab of tabs) tab.postMessage({ notificationId });
  return tabs[0].focus();
}

addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openReminder(event.notification.tag));
});
