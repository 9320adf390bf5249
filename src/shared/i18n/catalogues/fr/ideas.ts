export const ideas = {
  newNote: 'Nouvelle note',
  newSketch: 'Nouveau croquis',
  kinds: {
    note: 'Note',
    sketch: 'Croquis',
  },
  statuses: {
    idea: 'Idée',
    converted: 'Projet',
  },
  newIdea: {
    title: 'Nouvelle idée',
    noteHint: 'Mettez-la par écrit',
    sketchHint: 'Dessinez-la à la main',
  },
  search: {
    label: 'Rechercher',
    clear: 'Effacer la recherche',
  },
  filter: {
    label: 'Filtrer par catégorie',
    all: 'Toutes',
    showAll: 'Voir toutes les idées',
    manage: 'Gérer',
    manageLabel: 'Gérer les catégories',
    categoryHint: 'Appuyez longuement sur une idée pour la classer.',
  },
  empty: {
    title: 'Pas encore d’idées',
    message:
      'Notez-les ou dessinez-les. Les meilleures pourront devenir des projets.',
  },
  noResults: {
    title: 'Aucun résultat',
    message: 'Vérifiez l’orthographe ou essayez avec moins de mots.',
    categoryMessage:
      'Rien dans cette catégorie ne correspond à votre recherche.',
    searchAll: 'Chercher dans toutes les idées',
  },
  emptyCategory: {
    title: 'Aucune idée ici',
    message: 'Touchez + pour ajouter la première idée à cette catégorie.',
    uncategorisedMessage: 'Chaque idée a une catégorie.',
  },
  editor: {
    editNote: 'Modifier la note',
    bodyPlaceholder: 'Quelle est votre idée ?',
  },
  detail: {
    changeCategory: '{{name}}, changer de catégorie',
    sketch: 'Croquis : {{title}}',
    created: 'Création',
    edited: 'Modification',
    convert: 'Convertir en projet',
    openProject: 'Ouvrir le projet lié',
  },
  delete: {
    title: 'Supprimer cette idée ?',
    convertedMessage:
      'Le projet est conservé et garde cette idée telle qu’elle était lors de la conversion.',
    confirm: 'Supprimer l’idée',
  },
  share: {
    category: 'Catégorie : {{name}}',
    sketchNotice: 'Cette idée contient un croquis.',
  },
};
