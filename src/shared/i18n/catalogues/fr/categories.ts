export const categories = {
  title: 'Catégories',
  uncategorised: 'Sans catégorie',
  add: 'Nouvelle catégorie',
  ideaCount_one: '{{count, number}} idée',
  ideaCount_many: '{{count, number}} d’idées',
  ideaCount_other: '{{count, number}} idées',
  readError: 'Impossible de charger vos catégories.',
  pickerTitle: 'Catégorie de « {{title}} »',
  field: {
    label: 'Catégorie',
    new: 'Nouvelle',
  },
  form: {
    editTitle: 'Modifier la catégorie',
    name: 'Nom',
    color: 'Couleur',
  },
  empty: {
    title: 'Pas encore de catégories',
    message: 'Classez vos idées par thème, comme Maison, Travail ou Voyages.',
  },
  delete: {
    label: 'Supprimer {{name}}',
    title: 'Supprimer « {{name}} » ?',
    unusedMessage: 'Cette catégorie ne contient aucune idée.',
    message_one:
      '{{count, number}} idée est conservée et passe dans « Sans catégorie ».',
    message_many:
      '{{count, number}} d’idées sont conservées et passent dans « Sans catégorie ».',
    message_other:
      '{{count, number}} idées sont conservées et passent dans « Sans catégorie ».',
    confirm: 'Supprimer la catégorie',
  },
};
