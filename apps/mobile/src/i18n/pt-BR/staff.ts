import type en from '../en/staff';
import type { Translation } from '../translation';

export default {
  agenda: 'Agenda da unidade',
  booking: 'Agendamento',
  date: 'Data',
  empty: 'Nenhum agendamento neste dia.',
  overdue: 'Atrasado',
  start: 'Iniciar',
  arrivalMileage: 'Quilometragem na chegada',
  startOtherDay: 'Está agendado para outro dia. Iniciar agora?',
  complete: 'Concluir',
  noShow: 'Não compareceu',
  cancelBooking: 'Cancelar agendamento',
  reason: 'Motivo',
  correctMileage: 'Corrigir quilometragem',
  final: 'Não é possível desfazer.',
} satisfies Translation<typeof en>;
