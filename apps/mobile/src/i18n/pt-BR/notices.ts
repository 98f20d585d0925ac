import type en from '../en/notices';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
