export const categories = {
  title: 'Kategorien',
  uncategorised: 'Ohne Kategorie',
  add: 'Neue Kategorie',
  ideaCount_one: '{{count, number}} Idee',
  ideaCount_other: '{{count, number}} Ideen',
  readError: 'Deine Kategorien konnten nicht geladen werden.',
  pickerTitle: 'Kategorie für „{{title}}“',
  field: {
    label: 'Kategorie',
    new: 'Neu',
  },
  form: {
    editTitle: 'Kategorie bearbeiten',
    name: 'Name',
    color: 'Farbe',
  },
  empty: {
    title: 'Noch keine Kategorien',
    message: 'Ordne deine Ideen nach Themen, etwa Zuhause, Arbeit oder Reisen.',
  },
  delete: {
    label: '{{name}} löschen',
    title: '„{{name}}“ löschen?',
    unusedMessage: 'In dieser Kategorie gibt es keine Ideen.',
    message_one:
      '{{count, number}} Idee bleibt erhalten und steht dann unter „Ohne Kategorie“.',
    message_other:
      '{{count, number}} Ideen bleiben erhalten und stehen dann unter „Ohne Kategorie“.',
    confirm: 'Kategorie löschen',
  },
};
