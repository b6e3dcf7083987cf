import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { usePorts } from '@/hooks/use-ports';
import type { Pdf } from '@/services/ports/documents';
import { buildCsv } from '@/services/report/csv';
import { buildReport, type ReportInput } from '@/services/report/report';

type Export = {
  createPdf: () => void;
  createCsv: () => void;
  /** The PDF, for as long as nothing that it was made from has changed. */
  pdf: Pdf | null;
  /** From 0 to 1 while a file is being made. */
  progress: number | null;
  hasFailed: boolean;
};

/** The rest is the platform laying out the pages, which reports no progress. */
const HTML_SHARE = 0.7;

/** Makes and shares one file at a time. `input` must keep its identity until it changes. */
export function useExport(input: ReportInput | null): Export {
  const { documents } = usePorts();
  const { hasFailed, run } = useAction();
  const [progress, setProgress] = useState<number | null>(null);
  const [made, setMade] = useState<{ from: ReportInput; pdf: Pdf } | null>(null);
  const wanted = useRef(input);
  useEffect(() => {
    wanted.current = input;
    return () => {
      wanted.current = null;
    };
  }, [input]);

  function create(make: (from: ReportInput) => Promise<Pick<Pdf, 'share'>>): void {
    if (!input) return;
    void run(async () => {
      setProgress(0);
      const file = await make(input).finally(() => setProgress(null));
      // The person may have chosen another period meanwhile, or left.
      if (wanted.current === input) await file.share();
    });
  }

  return {
    createPdf: () =>
      create(async (from) => {
        const report = await buildReport(from, (share) => setProgress(share * HTML_SHARE));
        const pdf = await documents.createPdf(report);
        setMade({ from, pdf });
        return pdf;
      }),
    createCsv: () =>
      create(async (from) => {
        const csv = await buildCsv(from, setProgress);
        return { share: () => documents.shareText(csv) };
      }),
    pdf:
      made?.from === input
        ? { share: () => run(made.pdf.share), print: () => run(made.pdf.print) }
        : null,
    progress,
    hasFailed,
  };
}
