import type { PrintPdf } from './print.types';

const FRAME_ID = 'print-frame';
const CHARACTERS_AT_ONCE = 200_000;

/** In pieces, since the browser would parse a long report without letting input through. */
async function fill(page: Document, html: string): Promise<void> {
  page.open();
  for (let start = 0; start < html.length; start += CHARACTERS_AT_ONCE) {
    await new Promise((resume) => setTimeout(resume));
    page.write(html.slice(start, start + CHARACTERS_AT_ONCE));
  }
  page.close();
  await Promise.allSettled([...page.images].map((image) => image.decode()));
}

export const printPdf: PrintPdf = async ({ name, html }) => {
  // The frame stays until the next job, since some browsers read it only after print() returns.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: name,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded, { once: true });
    document.body.append(frame);
  });
  const printer = frame.contentWindow;
  if (!printer) throw new Error('The browser gave no page to print.');
  // Laying out a long report for a screen that nobody sees would take seconds.
  const hidden = '<style media="screen">body { display: none }</style>';
  await fill(printer.document, html.replace('</head>', `${hidden}$&`));

  // Browsers name the PDF after the page's title.
  const { title } = document;
  document.title = name;
  printer.print();
  document.title = title;
};
