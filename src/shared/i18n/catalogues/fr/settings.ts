export const settings = {
  language: {
    title: 'Langue',
    system: 'Système',
  },
  data: {
    title: 'Vos données',
    backup: 'Sauvegarde',
  },
  about: {
    title: 'À propos',
    headline: 'Vos données restent sur cet appareil',
    message:
      'Sans compte, sans publicité, sans suivi. Jotline ne se connecte jamais à Internet.',
    version: 'Jotline {{version}}',
  },
};
