export const profile = {
  disclaimer: {
    title: 'Disclaimer',
    subtitle: 'Three things to know before you start.',
    accept: 'I understand',
    medical: 'Medical disclaimer',
    diary: {
      title: 'A carbohydrate diary',
      text: 'Log what you eat and see the carbohydrate in each meal, from official food tables.',
    },
    suggestions: {
      title: 'Units are suggestions',
      text: 'They come from carbohydrate and your ratio alone. Glucose, active insulin, exercise and illness are not counted.',
    },
    data: {
      title: 'Your diary stays here',
      text: 'There is no account and no server. The diary works offline, on this phone.',
    },
  },
  setup: {
    title: 'Profile setup',
    subtitle: 'About the person who has diabetes. You can change all of it later.',
    restore: 'Restore from a backup',
    step: 'Step {{step}} of 2',
  },
  profile: {
    activity: 'Activity level',
    birthDate: 'Birth date',
    diabetesType: 'Diabetes type',
    height: 'Height',
    lastBackup: 'Last backup: {{date}}',
    name: 'Name',
    nameHint: 'Optional. It appears only on the report for your doctor.',
    noBackup: 'No backup made yet',
    personalData: 'Personal data',
    sex: 'Sex',
    summary: '{{sex}}, {{age}} · {{type}}\n{{height}} cm · {{weight}} kg',
    weight: 'Weight',
    yourDiary: 'Your diary',
  },
  sexes: { female: 'Female', male: 'Male' },
  activities: {
    sedentary: 'Sedentary',
    light: 'Light',
    moderate: 'Moderate',
    active: 'Active',
    very_active: 'Very active',
  },
  activityHints: {
    sedentary: 'Mostly sitting, with little exercise.',
    light: 'Exercise on 1 to 3 days a week.',
    moderate: 'Exercise on 3 to 5 days a week.',
    active: 'Hard exercise on most days.',
    very_active: 'Physical work, or hard training every day.',
  },
  diabetesTypes: { type1: 'Type 1', type2: 'Type 2', gestational: 'Gestational', other: 'Other' },
  energy: {
    adultEstimate: 'Adult estimate',
    askTeam:
      'This formula was made for adults, not for children or pregnancy. Ask your care team for daily targets and enter them here.',
    carbsTarget: 'Carbohydrate target',
    kcalTarget: 'Energy target',
    requirement: 'Daily requirement',
    targetsHint:
      'Optional daily targets from your care team. They set the rings and never change a dose.',
    teamTargets: 'Care team’s targets',
  },
  links: {
    Backup: 'Backup and restore',
    Credits: 'Credits',
    Disclaimer: 'Disclaimer',
    Export: 'Export',
    Guide: 'Carbohydrate guide',
    MyFoods: 'My foods and recipes',
    Privacy: 'Privacy',
    Reminders: 'Reminders',
    Subscription: 'Subscription',
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'No account, no server, no tracking.',
    device: {
      title: 'Kept on this phone',
      text: 'Your profile, ratios, foods and diary are stored in the app on this phone. We never receive them. Erasing all data or removing the app deletes them.',
    },
    files: {
      title: 'Files that you share',
      text: 'A report, spreadsheet or backup goes only where you send it. These files are not encrypted, so choose the place with care.',
    },
    systemBackup: {
      title: 'The phone’s own backup',
      text: 'On Android, Carbfolio is left out of cloud backup. An iPhone’s own backup, to iCloud or a computer, includes the diary but not the profile.',
    },
    store: {
      title: 'Purchases and ads',
      text: 'The app asks the App Store or Google Play whether you have a subscription, and they take the payment. The banner on the free tier is our own: it is part of the app and contacts no one.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'If the app crashes, it can send the kind of error, its place in our code and the app version to Sentry. The report holds no diary content, profile or identifier. Sentry sees the IP address that it comes from.',
    },
  },
  credits: {
    title: 'Credits',
    subtitle:
      'The foods come from four public tables. We converted their carbohydrate to one basis and simplified names. Their publishers do not endorse Carbfolio.',
    type: {
      title: 'Type and icons',
      text: 'Inter, by the Inter Project Authors, under the SIL Open Font License 1.1. Material Icons, by Google, under the Apache License 2.0.',
    },
  },
} as const;
