export const admin = {
  unknown_timezone: 'Choose a time zone from the IANA list, such as Europe/Lisbon.',
  timezone_locked: 'The time zone cannot change while the unit has active bookings.',
  no_service_chosen: 'Choose at least one service type.',
  unknown_service_type: 'One of those service types does not exist.',
  too_many_units: 'A chain can have at most {{max, number}} units.',
  too_many_service_types: 'A chain can have at most {{max, number}} service types.',
  closure_over: 'That period is already over at the unit.',
  closure_too_long: 'A closure can last at most {{max}} days. Make the unit inactive instead.',
  too_many_closures: 'A unit can have at most {{max}} closures ahead.',
  period_reversed: 'The last day cannot be before the first.',
  period_too_long: 'A report can cover at most {{max, number}} days.',
  too_many_comments:
    'That is more than {{max, number}} comments. Choose one unit or a shorter period.',
};
