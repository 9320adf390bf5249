export const settings = {
  language: {
    title: 'Language',
    system: 'System',
  },
  data: {
    title: 'Your data',
    backup: 'Backup',
  },
  about: {
    title: 'About',
    headline: 'Your data stays on this device',
    message:
      'No account, no ads, no analytics. Jotline never connects to the internet.',
    version: 'Jotline {{version}}',
  },
} as const;
