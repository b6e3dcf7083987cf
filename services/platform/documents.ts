import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PAGE_MARGIN, PAGE_SIZES } from '@/services/paper';
import type { Documents, Paper } from '@/services/ports/documents';
import { createQueue } from '@/services/queue';
import { withTimeout } from '@/services/timeout';

const RENDER_LIMIT_MS = 120_000;
/** In the cache directory. `Print` is where expo-print writes. */
const FOLDERS = { reports: 'Reports', texts: 'Exports', rendered: 'Print' };

// expo-print has no timeout of its own, and renders that overlap can hang.
const inTurn = createQueue();

function remove(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

// The previous file goes only now, because a mail app may read it long after the share sheet closed.
function replaceFile(folderName: string, fileName: string): File {
  remove(folderName);
  const folder = new Directory(Paths.cache, folderName);
  folder.create();
  return new File(folder, fileName);
}

async function render(html: string, paper: Paper): Promise<File> {
  const page =
    Platform.OS === 'ios'
      ? {
          html,
          margins: { bottom: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, top: PAGE_MARGIN },
        }
      : { html: `${html}<style>@page { margin: ${PAGE_MARGIN}pt }</style>`, textZoom: 100 };
  const { uri } = await withTimeout(
    printToFileAsync({ ...page, ...PAGE_SIZES[paper] }),
    RENDER_LIMIT_MS,
  );
  return new File(uri);
}

async function print(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    const isCancelledOnIos = String(error).includes('Printing did not complete');
    if (!isCancelledOnIos) throw error;
  }
}

export const documents: Documents = {
  createPdf: ({ fileName, html, paper }) =>
    inTurn(async () => {
      const rendered = await render(html, paper);
      const file = replaceFile(FOLDERS.reports, fileName);
      await rendered.move(file);
      return {
        share: () => shareAsync(file.uri, { mimeType: 'application/pdf' }),
        print: () => print(file.uri),
      };
    }),

  async shareText({ fileName, mimeType, parts }) {
    const file = replaceFile(FOLDERS.texts, fileName);
    file.create();
    file.write(parts.join(''));
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No type filter: mail and drive apps relabel a backup, which would then be greyed out.
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    return {
      bytes: file.size,
      async readText() {
        const text = await file.text();
        // iOS hands over a copy. On Android this is the person's own file.
        if (Platform.OS === 'ios') file.delete();
        return text;
      },
    };
  },

  clearCache: () => inTurn(async () => Object.values(FOLDERS).forEach(remove)),
};
