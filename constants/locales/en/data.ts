export const data = {
  startup: {
    failed: {
      title: 'The diary did not open',
      text: 'Your diary could not be read. Nothing has been changed or overwritten. If Retry does not help, free some storage and restart the phone. Removing the app would delete the diary.',
    },
    newer: {
      title: 'Update Carbfolio',
      text: 'This diary was saved by a newer version. It is untouched, and opens once you update the app.',
    },
    openElsewhere: {
      title: 'Open in another tab',
      text: 'Carbfolio is already open in another tab. Close that tab, then retry here.',
    },
    unreadable: {
      title: 'Some settings cannot be read',
      text: 'Your diary entries are not affected. Retry first. If that does not help, continue and enter these settings again.',
      profile: 'Your personal data cannot be read.',
      ratios: 'Your insulin ratio settings cannot be read.',
      reminders: 'Your reminders cannot be read, and stay off until you set them again.',
      proceed: 'Continue without them',
    },
  },
  crash: {
    title: 'Something went wrong',
    text: 'The screen could not be shown. Everything that you saved is still in your diary.',
    back: 'Back to the diary',
  },
  backup: {
    subtitle: 'This phone holds the only copy of your diary.',
    title: 'Back up',
    text: 'One file with your diary, profile, ratios, foods and reminders. It is not encrypted.',
    action: 'Make a backup',
    working: 'Making the backup',
    done: 'Backup made',
    doneText: 'It protects your diary once it is saved somewhere other than this phone.',
    failed: 'The backup could not be made. Check that the phone has free storage, then try again.',
    unreadable_one: 'It includes 1 record that cannot be read, kept as it is.',
    unreadable_other: 'It includes {{count}} records that cannot be read, kept as they are.',
    strays_one:
      '1 stored record cannot be read and shows on no day. It is kept, and goes into every backup.',
    strays_other:
      '{{count}} stored records cannot be read and show on no day. They are kept, and go into every backup.',
  },
  restore: {
    title: 'Restore',
    setupTitle: 'Restore a backup',
    setupSubtitle: 'Bring your diary, profile and ratios over from another phone.',
    text: 'The file is checked first, and you see what it holds before anything changes.',
    choose: 'Choose a backup file',
    checking: 'Checking',
    working: 'Restoring',
    refused: 'Nothing was changed',
    problems: {
      oversize: 'This file is over {{limit}} MB, more than a backup can hold. Choose another file.',
      unopened:
        'This file could not be opened as text. Save the backup to this phone, then choose it again.',
      empty: 'This file is empty. Download or copy the backup again.',
      foreign:
        'This is not a Carbfolio backup. Choose a file whose name starts with “carbfolio-backup”. If you edited it, save it as UTF-8.',
      truncated:
        'This backup is cut short or garbled. Download or copy it again, or choose another.',
      newer: 'This backup was made by a newer version. Update Carbfolio, then restore it.',
      damaged: 'This backup is damaged at {{place}}. Choose another copy.',
    },
    review: {
      restore: { title: 'Restore this backup?', incoming: 'Backup of {{date}}', action: 'Restore' },
      undo: {
        title: 'Undo the restore?',
        incoming: 'Your diary on {{date}}',
        action: 'Undo restore',
      },
    },
    current: 'It replaces, on this phone',
    nothing: 'No entries',
    moment: '{{date}}, {{time}}',
    ratios: 'Insulin ratio: {{ratios}}',
    counts: {
      entries_one: '1 entry',
      entries_other: '{{count}} entries',
      doses_one: '1 recorded dose',
      doses_other: '{{count}} recorded doses',
      customFoods_one: '1 food of your own',
      customFoods_other: '{{count}} foods of your own',
      meals_one: '1 saved meal',
      meals_other: '{{count}} saved meals',
      favourites_one: '1 favourite',
      favourites_other: '{{count}} favourites',
    },
    leavingTitle: 'Only on this phone',
    leaving: 'These will leave the diary or lose their changes: {{records}}.',
    ratioTitle: 'Your insulin ratio will change',
    ratioText: 'Before your next dose, check that this ratio is the one you use now.',
    canUndo: 'The diary that is replaced is kept, so you can go back to it.',
    dropsKept:
      'The diary that is replaced is kept, so you can go back to it. The one kept from your last restore is deleted.',
    done: {
      restore: 'Backup restored',
      undo: 'Restore undone',
    },
    doneText: 'Check your insulin ratio in Profile before your next dose.',
    back: {
      restore: { label: 'Undo the restore', detail: 'Back to the diary replaced on {{date}}' },
      undo: { label: 'Redo the restore', detail: 'Back to the diary you left on {{date}}' },
    },
  },
  erase: {
    action: 'Erase all data',
    title: 'Erase all data?',
    text: 'This deletes your diary, profile, ratios, foods, reminders and cached reports from this phone. Files that you saved elsewhere stay, and a subscription is not cancelled.',
    keep: 'Keep my data',
    proceed: 'Continue',
    lastTitle: 'This cannot be undone',
    lastText: 'Without a backup, there is no way to get your diary back.',
    confirm: 'Erase everything',
  },
} as const;
