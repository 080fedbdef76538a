let address: string | undefined;
let frame: HTMLIFrameElement | undefined;

/** The browser may read the file long after the tap, so it is let go only for the next one. */
function addressOf(pdf: Uint8Array): string {
  if (address) URL.revokeObjectURL(address);
  return (address = URL.createObjectURL(new Blob([pdf as BlobPart], { type: 'application/pdf' })));
}

export async function removeSavedPdfs(): Promise<void> {
  if (address) URL.revokeObjectURL(address);
  frame?.remove();
}

export async function savePdf(pdf: Uint8Array, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: addressOf(pdf), download: name }).click();
}

/** Prints through the browser's PDF viewer. A browser that has none gets the file instead. */
export async function printPdf(pdf: Uint8Array, name: string): Promise<void> {
  if (!navigator.pdfViewerEnabled) return savePdf(pdf, name);
  frame?.remove();
  const viewer = (frame = Object.assign(document.createElement('iframe'), { src: addressOf(pdf), title: name }));
  viewer.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    viewer.onload = resolve;
    document.body.append(viewer);
  });
  viewer.contentWindow?.print();
}
