export const gantt = {
  zoom: { label: 'Zoom', day: 'Tag', week: 'Woche', month: 'Monat' },
  hint: {
    idle: 'Balken halten und ziehen',
    selected: 'Balken oder Enden ziehen',
  },
  withoutMilestone: 'Ohne Meilenstein',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  row: {
    milestone: 'Meilenstein',
    task: 'Aufgabe',
    open: 'Offen',
    done: 'Erledigt',
    noDates: 'Ohne Termin',
    progress: 'Erledigte Aufgaben: {{doneCount}} von {{taskCount}}',
  },
  actions: {
    nextPage: 'Nächste Zeilen anzeigen',
    previousPage: 'Vorherige Zeilen anzeigen',
    moveEarlier: 'Einen Tag vorziehen',
    moveLater: 'Einen Tag nach hinten verschieben',
    startEarlier: 'Einen Tag früher beginnen',
    startLater: 'Einen Tag später beginnen',
    dueEarlier: 'Einen Tag früher fällig',
    dueLater: 'Einen Tag später fällig',
  },
  undoMessage: {
    move: '„{{title}}“ auf {{dates}} verschoben',
    start: '„{{title}}“ beginnt jetzt am {{start}}',
    due: '„{{title}}“ ist jetzt am {{due}} fällig',
  },
  unscheduled: { title: 'Ohne Termin', setDates: 'Planen' },
  noItems: {
    title: 'Noch nichts geplant',
    message:
      'Aufgaben und Meilensteine mit Datum siehst du hier auf der Zeitachse.',
    addTask: 'Aufgabe hinzufügen',
    addMilestone: 'Meilenstein hinzufügen',
  },
  noDates: {
    title: 'Noch keine Termine',
    message:
      'Gib Aufgaben oder Meilensteinen ein Datum, um sie auf der Zeitachse zu sehen.',
  },
};
