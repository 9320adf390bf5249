export const ideas = {
  newNote: 'Neue Notiz',
  newSketch: 'Neue Skizze',
  kinds: {
    note: 'Notiz',
    sketch: 'Skizze',
  },
  statuses: {
    idea: 'Idee',
    converted: 'Projekt',
  },
  newIdea: {
    title: 'Neue Idee',
    noteHint: 'Schreib sie auf',
    sketchHint: 'Zeichne sie von Hand',
  },
  search: {
    label: 'Ideen suchen',
    clear: 'Suche löschen',
  },
  filter: {
    label: 'Nach Kategorie filtern',
    all: 'Alle',
    showAll: 'Alle Ideen anzeigen',
    manage: 'Verwalten',
    manageLabel: 'Kategorien verwalten',
    categoryHint: 'Halte eine Idee gedrückt, um ihre Kategorie zu wählen.',
  },
  empty: {
    title: 'Noch keine Ideen',
    message:
      'Schreib sie auf oder zeichne sie. Aus den guten können später Projekte werden.',
  },
  noResults: {
    title: 'Keine Treffer',
    message: 'Prüfe die Schreibweise oder versuch es mit weniger Wörtern.',
    categoryMessage: 'In dieser Kategorie passt nichts zu deiner Suche.',
    searchAll: 'In allen Ideen suchen',
  },
  emptyCategory: {
    title: 'Hier gibt es keine Ideen',
    message: 'Tippe auf +, um die erste Idee in dieser Kategorie anzulegen.',
    uncategorisedMessage: 'Jede Idee hat eine Kategorie.',
  },
  editor: {
    editNote: 'Notiz bearbeiten',
    bodyPlaceholder: 'Worum geht’s?',
  },
  detail: {
    changeCategory: '{{name}}, Kategorie ändern',
    sketch: 'Skizze: {{title}}',
    created: 'Erstellt',
    edited: 'Bearbeitet',
    convert: 'In Projekt umwandeln',
    openProject: 'Verknüpftes Projekt öffnen',
  },
  delete: {
    title: 'Diese Idee löschen?',
    convertedMessage:
      'Das Projekt bleibt bestehen und behält die Idee so, wie sie bei der Umwandlung war.',
    confirm: 'Idee löschen',
  },
  share: {
    category: 'Kategorie: {{name}}',
    sketchNotice: 'Diese Idee enthält eine Skizze.',
  },
};
