export default {
  inbox: 'Inbox',
  new: 'New',
  emptyTitle: 'Nothing yet',
  empty: 'News of your bookings will appear here.',
  channel: 'Service updates',
} as const;
