import type { conversationRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { answerExtraWork, proposeExtraWork, withdrawExtraWork } from './extra-work';
import { addNote, getStaffNotes } from './notes';
import { postUpdate } from './updates';

export const conversationHandlers: Handlers<typeof conversationRoutes> = {
  postUpdate,
  proposeExtraWork,
  answerExtraWork,
  withdrawExtraWork,
  getStaffNotes,
  addNote,
};
