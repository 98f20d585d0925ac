import type en from '../en/notices';
import type { Translation } from '../translation';

export default {
  inbox: 'Avisos',
  empty: 'As novidades dos seus agendamentos aparecerão aqui.',
  channel: 'Atualizações de serviço',
} satisfies Translation<typeof en>;
