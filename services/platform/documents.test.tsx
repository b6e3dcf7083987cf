import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { documents } from '@/services/platform/documents';

const mockDisk = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// As on a phone: `move` is asynchronous, nothing overwrites, and a folder must exist first.
jest.mock('expo-file-system', () => {
  class Item {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return Buffer.byteLength(mockDisk.get(this.uri));
    }
    create() {
      if (this.exists || !mockDisk.has(this.uri.replace(/\/[^/]+$/, '')))
        throw new Error('Cannot create');
      mockDisk.set(this.uri, null);
    }
    delete() {
      if (!this.exists) throw new Error('Cannot delete');
      for (const uri of mockDisk.keys()) if (uri.startsWith(this.uri)) mockDisk.delete(uri);
    }
    write(text) {
      mockDisk.set(this.uri, text);
    }
    async text() {
      return mockDisk.get(this.uri);
    }
    async move(target) {
      const text = await this.text();
      target.create();
      target.write(text);
      this.delete();
    }
  }
  return { Directory: Item, File: Item, Paths: { cache: 'file:///cache' } };
});

const isIos = Platform.OS === 'ios';
const HTML = '<!doctype html><p>Гречка</p>';
const create = (job) =>
  documents.createPdf({ html: HTML, fileName: 'March.pdf', paper: 'a4', ...job });
const shareCsv = () =>
  documents.shareText({ fileName: 'diary.csv', mimeType: 'text/csv', parts: ['a,', 'é'] });
const fileNames = () =>
  [...mockDisk].filter(([, text]) => text !== null).map(([uri]) => uri.split('/').pop());
let shared;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  mockDisk.clear();
  mockDisk.set('file:///cache', null);
  shareAsync.mockImplementation(async (uri, options) => {
    shared = { uri, text: mockDisk.get(uri), ...options };
  });
  printToFileAsync.mockImplementation(async () => {
    const uri = 'file:///cache/Print/0f3a.pdf';
    mockDisk.set('file:///cache/Print', null).set(uri, '%PDF');
    return { uri };
  });
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('%s is %i by %i points, with margins given once', async (paper, width, height) => {
  await create({ paper });
  expect(printToFileAsync).toHaveBeenCalledWith(
    isIos
      ? { width, height, html: HTML, margins: { bottom: 36, left: 36, right: 36, top: 36 } }
      : { width, height, html: `${HTML}<style>@page { margin: 36pt }</style>`, textZoom: 100 },
  );
});

test('a report is shared under its own name, and stays until the next report', async () => {
  const pdf = await create();
  await shareCsv();
  await pdf.share();
  expect(shared).toEqual({
    uri: 'file:///cache/Reports/March.pdf',
    text: '%PDF',
    mimeType: 'application/pdf',
  });
  expect(fileNames()).toContain('March.pdf');

  await create();
  await create({ fileName: 'April.pdf' });
  expect(fileNames()).toEqual(['diary.csv', 'April.pdf']);
});

test('cancelling the print dialog is not an error, but a failed job is', async () => {
  const pdf = await create();
  printAsync.mockRejectedValueOnce(new Error('Printing did not complete'));
  await expect(pdf.print()).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('Out of paper'));
  await expect(pdf.print()).rejects.toThrow('Out of paper');
});

test('a render that hangs times out, and only then does the next one start', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([create(), create()]);
  await jest.advanceTimersByTimeAsync(119_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('text is shared as one file', async () => {
  await shareCsv();
  await shareCsv();
  expect(shared).toEqual({
    uri: 'file:///cache/Exports/diary.csv',
    text: 'a,é',
    mimeType: 'text/csv',
  });
});

test('clearing leaves no copy, and works with nothing to clear', async () => {
  await documents.clearCache();
  await create();
  await shareCsv();
  mockDisk.set('file:///cache/Print/late.pdf', '%PDF');
  await documents.clearCache();
  expect(fileNames()).toEqual([]);
});

test("a picked file is read, and only iOS's own copy is deleted", async () => {
  mockDisk.set('picked', '{"é":1}');
  File.pickFileAsync = async () => ({ canceled: false, result: new File('picked') });
  const picked = await documents.pickFile();
  expect([picked.bytes, await picked.readText()]).toEqual([8, '{"é":1}']);
  expect(mockDisk.has('picked')).toBe(!isIos);
});

test('a cancelled pick is null', async () => {
  File.pickFileAsync = async () => ({ canceled: true, result: null });
  expect(await documents.pickFile()).toBeNull();
});
