export const rider = {
  plate_taken: 'You already have a motorcycle with this plate.',
  motorcycle_in_use: 'A motorcycle with an active booking cannot be deleted.',
  garage_full: 'An account holds at most {{max}} motorcycles.',
};
