export type Paper = 'a4' | 'letter';

/** Cancelling a share or a print resolves like finishing it. */
export type Pdf = { share: () => Promise<void>; print: () => Promise<void> };

export type PickedFile = { bytes: number; readText: () => Promise<string> };

export type Documents = {
  /** The HTML sets no `@page` size or margin: platforms take those in different ways. */
  createPdf: (job: { html: string; fileName: string; paper: Paper }) => Promise<Pdf>;
  /** Joins `parts` into one UTF-8 file and opens the share sheet on it. */
  shareText: (file: { fileName: string; mimeType: string; parts: string[] }) => Promise<void>;
  /** Null when the person cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every report, CSV and backup that the app still holds a copy of. */
  clearCache: () => Promise<void>;
};
