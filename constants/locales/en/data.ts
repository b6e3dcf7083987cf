export const data = {
  startup: {
    failed: {
      title: 'The diary did not open',
      text: 'Your diary could not be read. Nothing has been changed or overwritten.',
    },
    newer: {
      title: 'Update Carbfolio',
      text: 'This diary was saved by a newer version. It is untouched, and opens once you update the app.',
    },
    openElsewhere: {
      title: 'Open in another tab',
      text: 'Carbfolio is already open in another tab. Close that tab, then retry here.',
    },
  },
} as const;
