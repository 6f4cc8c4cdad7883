import type * as Phone from './print';

const FRAME_ID = 'printed-page';

/** expo-print's web version prints the app's own page, so ours goes into a frame. */
export const printHtml: typeof Phone.printHtml = async (html) => {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
