export const accounts = {
  password_too_short: 'Use at least {{min}} characters.',
  password_common: 'That password is too common. Choose one that is harder to guess.',
  password_wrong: 'That is not your current password.',
  code_format: 'Enter the six digits from the e-mail.',
  code_wrong: 'That code is not right. Use the newest one.',
  code_expired: 'That code no longer works. Ask for a new one.',
  confirmation_wrong: 'Type {{word}} to confirm.',

  wrong_credentials: 'Wrong e-mail or password.',
  email_unverified: 'Your e-mail address is not verified yet.',
  too_many_attempts: 'Too many wrong passwords. Try again in {{minutes}} min, or reset it.',
  sign_in_locked: 'Too many wrong passwords. Reset your password to sign in.',
  too_many_codes: 'Too many codes were asked for. Try again in {{minutes}} min.',
  too_many_codes_today: 'Too many codes were asked for today. Try again in {{hours}} h.',
  setup_token_wrong: 'This set-up link is not valid. Use the one that the server printed.',
  already_set_up: 'Kickstand already has an administrator.',

  last_admin: 'Kickstand needs an administrator. Make someone else one first.',
  has_active_booking: 'This person has an active booking. It must end before their role changes.',
  staff_needs_unit: 'Choose the unit where they work.',
  service_in_progress:
    'Your account cannot be deleted while a service is in progress. Try again once it is completed.',
};
