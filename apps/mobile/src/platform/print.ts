import { printAsync } from 'expo-print';
import { type Printout, printablePage } from './html';

/** Opens the system's print dialog, which can also save a PDF. */
export async function print(printout: Printout): Promise<void> {
  try {
    await printAsync({ html: printablePage(printout) });
  } catch (error) {
    // iOS rejects when the person closes the dialog without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
