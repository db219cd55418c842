/** Static HTML without scripts, with its images as data addresses. Sizes are points. */
export interface PrintJob {
  /** The file's name, without an extension. */
  name: string;
  html: string;
  paper: { width: number; height: number; margin: number };
}

/** Offers a PDF in the share sheet, or opens a browser's print dialog. Cancelling is no error. */
export type PrintPdf = (job: PrintJob) => Promise<void>;
