import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  unknown_timezone: 'Escolha um fuso horário da lista IANA, como America/Sao_Paulo.',
  timezone_locked: 'O fuso horário não pode mudar enquanto a unidade tiver agendamentos ativos.',
  no_service_chosen: 'Escolha pelo menos um tipo de serviço.',
  unknown_service_type: 'Um desses tipos de serviço não existe.',
  too_many_units: 'Uma rede pode ter no máximo {{max, number}} unidades.',
  too_many_service_types: 'Uma rede pode ter no máximo {{max, number}} tipos de serviço.',
  closure_over: 'Esse período já passou na unidade.',
  closure_too_long: 'Um fechamento pode durar no máximo {{max}} dias. Desative a unidade.',
  too_many_closures: 'Uma unidade pode ter no máximo {{max}} fechamentos futuros.',
  period_reversed: 'O último dia não pode ser anterior ao primeiro.',
  period_too_long: 'Um relatório pode abranger no máximo {{max, number}} dias.',
  too_many_comments:
    'São mais de {{max, number}} comentários. Escolha uma unidade ou um período mais curto.',
};
