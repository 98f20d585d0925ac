import { type Printout, printablePage } from './html';

const FRAME_ID = 'printout';

// The frame stays until the next printout, since some browsers return before they have printed.
export async function print(printout: Printout): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, srcdoc: printablePage(printout), inert: true });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
