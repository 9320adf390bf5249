export const app = {
  tabs: {
    ideas: 'Idées',
    projects: 'Projets',
    settings: 'Réglages',
  },
  openError: {
    title: 'Impossible d’ouvrir vos données',
    message:
      'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
  },
  newerDatabase: {
    title: 'Mettez Jotline à jour',
    message:
      'Vos données proviennent d’une version plus récente de Jotline. Elles sont intactes et s’ouvriront après la mise à jour.',
  },
  renderError: {
    title: 'Un problème est survenu',
    message: 'Tout ce que vous avez enregistré est toujours sur ce téléphone.',
  },
  drafts: {
    title: 'Reprendre là où vous en étiez ?',
    message:
      'Jotline s’est fermé avant l’enregistrement et a gardé un brouillon.',
    untitled: 'Sans titre',
    continue: 'Reprendre le brouillon',
    discard: 'Supprimer le brouillon',
    later: 'Décider plus tard',
    kinds: {
      note: 'Note',
      sketch: 'Croquis',
      category: 'Catégorie',
      project: 'Projet',
      milestone: 'Jalon',
      task: 'Tâche',
    },
  },
};
