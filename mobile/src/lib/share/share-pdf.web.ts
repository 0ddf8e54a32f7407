const FRAME_ID = 'printed-card';

export const SHARE_PDF_LABEL = 'Print or save PDF';

/** Opens the browser's print dialog on the card alone. Some browsers go on reading the frame, so it stays until the next. */
export async function sharePdf(name: string, html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // The saved file is named after the tab, not the frame.
  const tabTitle = document.title;
  document.title = name;
  frame.contentWindow?.print();
  document.title = tabTitle;
}
