import type en from '../en/rider';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
