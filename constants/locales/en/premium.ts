export const premium = {
  premium: {
    name: 'Carbfolio Premium',
    benefits: {
      ratios: 'A different ratio for each slot',
      report: 'A PDF report for your doctor',
      foods: 'Your own foods and recipes',
      reminders: 'Meal reminders',
      ads: 'No ads',
    },
    plans: { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' },
    restore: 'Restore purchases',
    outcomes: {
      nothingToRestore: 'The store found no active subscription.',
      pending: 'Your payment is pending. Premium starts when the store confirms it.',
      restored: 'Your subscription is restored.',
      unavailable: 'Store unavailable, try later',
    },
  },
  paywall: {
    subtitle: 'Your diary always stays free.',
    plan: 'Plan',
    prices: {
      weekly: '{{price}} a week',
      monthly: '{{price}} a month',
      yearly: '{{price}} a year',
    },
    buy: 'Subscribe for {{price}}',
    renewal:
      'Your store account is charged now, and the plan renews by itself until you cancel it. Cancel in the store at least 24 hours before a renewal.',
    terms: 'Terms of use',
  },
  subscription: {
    title: 'Subscription',
    current: 'Current plan',
    free: 'Free',
    paid: 'Premium · {{plan}}',
    confirmed:
      'Last confirmed by the store on {{date}}. Premium works offline for {{days}} days after that.',
    unconfirmed:
      'Premium is paused until the store confirms it. Go online, and check that the phone’s date is right.',
    included: 'Premium includes',
    afterwards:
      'If Premium ends, you keep your diary and can still log your own foods. Your single ratio applies again, and you see the change before any dose.',
    manage: 'Manage or cancel',
    seePlans: 'See plans',
  },
  banner: { mark: 'Ad', text: 'Doctor’s report, reminders, no ads' },
  reminders: {
    title: 'Reminders',
    subtitle: 'A daily nudge to log each meal.',
    switch: '{{slot}} reminder',
    time: '{{slot}} time',
    off: 'Notifications are off',
    offText: 'Allow notifications for Carbfolio in the phone’s settings to get reminders.',
    openSettings: 'Open settings',
    late: 'Android may send reminders up to an hour late unless you allow alarms for Carbfolio.',
    allowAlarms: 'Allow alarms',
    failed: 'The phone did not accept these reminders, so they may not arrive.',
    note: 'A reminder can be late or silenced, so do not rely on it to take insulin. After a clock change or a journey, open the app once to keep the times right.',
    channel: 'Meal reminders',
    titles: {
      breakfast: 'Breakfast time',
      lunch: 'Lunch time',
      dinner: 'Dinner time',
      snack: 'Snack time',
    },
    body: 'Tap to log what you eat.',
  },
  picker: { done: 'Done', failed: 'The picker did not open. Close this and try again.' },
} as const;
