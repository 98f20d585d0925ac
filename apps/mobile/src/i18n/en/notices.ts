export default {
  inbox: 'Inbox',
  empty: 'News of your bookings will appear here.',
  channel: 'Service updates',
} as const;
