// Part of the service worker: a tap on a notification brings the app to the front at its reminder.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const show = async () => {
    const [app] = await self.clients.matchAll({ type: 'window' });
    if (!app) return self.clients.openWindow('./?tab=Reminders');
    app.postMessage({ tapped: event.notification.tag });
    return app.focus();
  };
  event.waitUntil(show());
});
