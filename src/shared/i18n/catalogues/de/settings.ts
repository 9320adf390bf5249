export const settings = {
  language: {
    title: 'Sprache',
    system: 'System',
  },
  data: {
    title: 'Deine Daten',
    backup: 'Sicherung',
  },
  about: {
    title: 'Über Jotline',
    headline: 'Deine Daten bleiben auf diesem Gerät',
    message:
      'Kein Konto, keine Werbung, kein Tracking. Jotline verbindet sich nie mit dem Internet.',
    version: 'Jotline {{version}}',
  },
};
