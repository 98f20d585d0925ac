import type en from '../en/logbook';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
