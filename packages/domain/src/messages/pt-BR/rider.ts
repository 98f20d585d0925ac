import type { rider as english } from '../en/rider';

export const rider: typeof english = {
  plate_taken: 'Você já tem uma moto com esta placa.',
  motorcycle_in_use: 'Não é possível excluir uma moto com agendamento ativo.',
  garage_full: 'Uma conta pode ter no máximo {{max}} motos.',
};
