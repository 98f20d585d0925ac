import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  password_too_short: 'Use pelo menos {{min}} caracteres.',
  password_common: 'Essa senha é muito comum. Escolha uma mais difícil de adivinhar.',
  password_wrong: 'Essa não é a sua senha atual.',
  code_format: 'Digite os seis dígitos do e-mail.',
  code_wrong: 'Código incorreto. Use o mais recente.',
  code_expired: 'Esse código não vale mais. Peça um novo.',
  confirmation_wrong: 'Digite {{word}} para confirmar.',

  wrong_credentials: 'E-mail ou senha incorretos.',
  email_unverified: 'Seu e-mail ainda não foi verificado.',
  too_many_attempts: 'Muitas senhas erradas. Tente de novo em {{minutes}} min ou redefina a senha.',
  sign_in_locked: 'Muitas senhas erradas. Redefina a senha para entrar.',
  too_many_codes: 'Muitos códigos foram pedidos. Tente de novo em {{minutes}} min.',
  too_many_codes_today: 'Muitos códigos foram pedidos hoje. Tente de novo em {{hours}} h.',
  setup_token_wrong: 'Este link de configuração não é válido. Use o que o servidor mostrou.',
  already_set_up: 'O Kickstand já tem um administrador.',

  last_admin: 'O Kickstand precisa de um administrador. Nomeie outra pessoa primeiro.',
  has_active_booking:
    'Esta pessoa tem um agendamento ativo. Ele precisa terminar antes da troca de função.',
  staff_needs_unit: 'Escolha a unidade onde a pessoa trabalha.',
  service_in_progress:
    'Sua conta não pode ser excluída com um serviço em andamento. Tente de novo quando ele for concluído.',
};
