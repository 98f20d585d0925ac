export const staff = {
  search_too_short: 'Type at least {{min}} letters or digits.',
  customer_required: 'Choose a customer, or enter a new guest.',
  time_required: 'Choose a time.',
  walk_in_has_no_time: 'A walk-in is for now, so it takes no time.',
  only_walk_in_starts: 'Only a walk-in can start at once.',
  booking_finished: 'This booking is finished, so that can no longer be done.',
  update_empty: 'Write a message, or change the parts wait or the ready time.',
  ready_time_past: 'Choose a time that is still ahead.',
  too_many_entries: 'A booking holds at most {{max}} of these.',
  already_answered: 'This extra work has already been answered, and an answer is final.',
  not_a_guest: 'This motorcycle is already in an account.',
  guest_in_progress: 'A guest cannot be erased while their motorcycle is being worked on.',
  claim_code_format: 'Enter the {{length}} letters and digits on the job card.',
  claim_code_wrong: 'That code is wrong, used or expired. The workshop can print a new one.',
  claim_both_booked:
    'Your motorcycle with this plate has an active booking, and so has the one on the job card. Try again when one of them is finished or cancelled.',
  too_many_claims: 'Too many codes were tried. Try again in {{minutes}} min.',
};
