import type { PrintPdf } from './print.types';

const FRAME_ID = 'print-frame';

export const printPdf: PrintPdf = async ({ name, html }) => {
  // The frame stays until the next job, since some browsers read it only after print() returns.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: name,
    // Laying out a long report for a screen that nobody sees would take seconds.
    srcdoc: html.replace('</head>', '<style media="screen">body { display: none }</style>$&'),
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded, { once: true });
    document.body.append(frame);
  });

  // Browsers name the PDF after the page's title.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
};
