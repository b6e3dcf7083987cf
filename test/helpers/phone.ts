export const PHONE = {
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  viewport: { width: 390, height: 844 },
};
