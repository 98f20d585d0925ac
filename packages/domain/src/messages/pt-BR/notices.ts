import type { notices as english } from '../en/notices';

export const notices: typeof english = {
  stream_unavailable: 'Este servidor não pode transmitir eventos agora. Consulte periodicamente.',
  too_many_streams: 'Uma conta pode ter no máximo {{max}} transmissões abertas.',
};
