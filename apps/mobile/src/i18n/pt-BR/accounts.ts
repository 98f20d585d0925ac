import type en from '../en/accounts';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
