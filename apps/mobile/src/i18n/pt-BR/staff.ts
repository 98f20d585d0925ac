import type en from '../en/staff';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
