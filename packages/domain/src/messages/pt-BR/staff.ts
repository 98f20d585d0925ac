import type { staff as english } from '../en/staff';

export const staff: typeof english = {
  search_too_short: 'Digite pelo menos {{min}} letras ou números.',
  customer_required: 'Escolha um cliente ou informe um cliente avulso.',
  time_required: 'Escolha um horário.',
  walk_in_has_no_time: 'Um encaixe é para agora, por isso não tem horário.',
  only_walk_in_starts: 'Só um encaixe pode começar na hora.',
  booking_finished: 'Este agendamento foi encerrado, e isso não pode mais ser feito.',
  update_empty: 'Escreva uma mensagem ou altere a espera por peças ou a previsão de entrega.',
  due_date_past: 'Essa data já passou.',
  ready_time_past: 'Escolha um horário que ainda não passou.',
  too_many_entries: 'Um agendamento comporta no máximo {{max}} destes itens.',
  already_answered: 'Este serviço extra já foi respondido, e a resposta é definitiva.',
  not_a_guest: 'Esta moto já está em uma conta.',
  guest_in_progress: 'Não é possível apagar um cliente avulso enquanto a moto está em serviço.',
  claim_code_format: 'Digite as {{length}} letras e números da ordem de serviço.',
  claim_code_wrong: 'Este código está errado, foi usado ou expirou. A oficina pode imprimir outro.',
  claim_both_booked:
    'Sua moto com esta placa tem um agendamento ativo, e a da ordem de serviço também. Tente de novo quando um deles for concluído ou cancelado.',
  too_many_claims: 'Muitos códigos foram tentados. Tente de novo em {{minutes}} min.',
};
