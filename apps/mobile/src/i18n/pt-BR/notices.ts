import type en from '../en/notices';
import type { Translation } from '../translation';

export default {
  inbox: 'Avisos',
  new: 'Nova',
  emptyTitle: 'Nada por enquanto',
  empty: 'As novidades dos seus agendamentos aparecerão aqui.',
  channel: 'Atualizações de serviço',
} satisfies Translation<typeof en>;
