export const settings = {
  language: {
    title: 'Idioma',
    system: 'Sistema',
  },
  data: {
    title: 'Tus datos',
    backup: 'Copia de seguridad',
  },
  about: {
    title: 'Acerca de',
    headline: 'Tus datos se quedan en este dispositivo',
    message:
      'Sin cuenta, sin anuncios, sin rastreo. Jotline nunca se conecta a internet.',
    version: 'Jotline {{version}}',
  },
};
