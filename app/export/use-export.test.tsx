import { act, renderHook } from '@testing-library/react-native';

import { useExport } from '@/app/export/use-export';
import { PortsContext } from '@/hooks/use-ports';
import { eaten, reportInput } from '@/test/helpers/report';

/** Starts a PDF whose pages the platform has not finished yet. */
async function startPdf() {
  const pdf = { share: jest.fn(async () => {}), print: jest.fn(async () => {}) };
  const job = {};
  const createPdf = jest.fn(
    () => new Promise((resolve, reject) => Object.assign(job, { resolve, reject })),
  );
  const hook = renderHook(useExport, {
    initialProps: reportInput({ entries: [eaten(50)] }),
    wrapper: ({ children }) => (
      <PortsContext value={{ documents: { createPdf } }}>{children}</PortsContext>
    ),
  });
  await act(async () => hook.result.current.createPdf());
  return {
    ...hook,
    createPdf,
    pdf,
    finish: () => act(async () => job.resolve(pdf)),
    fail: () => act(async () => job.reject(new Error('No answer'))),
  };
}

test('a second tap starts no second job, and progress shows until the sheet opens', async () => {
  const { createPdf, finish, pdf, result } = await startPdf();
  await act(async () => result.current.createPdf());
  expect(result.current.progress).toBeGreaterThan(0);
  await finish();
  expect(createPdf).toHaveBeenCalledTimes(1);
  expect(pdf.share).toHaveBeenCalledTimes(1);
  expect(result.current.progress).toBeNull();
});

test('a PDF whose input changed meanwhile is neither shared nor offered', async () => {
  const { finish, pdf, rerender, result } = await startPdf();
  rerender(reportInput({ entries: [eaten(60)] }));
  await finish();
  expect(pdf.share).not.toHaveBeenCalled();
  expect(result.current.pdf).toBeNull();
});

test('no share sheet opens over another screen', async () => {
  const { finish, pdf, unmount } = await startPdf();
  unmount();
  await finish();
  expect(pdf.share).not.toHaveBeenCalled();
});

test('a failure is shown, and the next try works', async () => {
  const { fail, finish, pdf, result } = await startPdf();
  await fail();
  expect(result.current).toMatchObject({ hasFailed: true, pdf: null, progress: null });
  await act(async () => result.current.createPdf());
  await finish();
  expect(result.current.hasFailed).toBe(false);
  expect(pdf.share).toHaveBeenCalledTimes(1);
});
