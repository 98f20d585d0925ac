import type en from '../en/admin';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
