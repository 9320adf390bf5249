export const gantt = {
  zoom: { label: 'Zoom', day: 'Jour', week: 'Semaine', month: 'Mois' },
  hint: {
    idle: 'Appui long pour déplacer',
    selected: 'Tirez la barre ou ses bords',
  },
  withoutMilestone: 'Sans jalon',
  dayCount_one: '{{count}} jour',
  dayCount_many: '{{count}} de jours',
  dayCount_other: '{{count}} jours',
  row: {
    milestone: 'Jalon',
    task: 'Tâche',
    open: 'À faire',
    done: 'Terminé',
    noDates: 'Aucune date',
    progress: 'Tâches terminées : {{doneCount}} sur {{taskCount}}',
  },
  actions: {
    nextPage: 'Afficher les lignes suivantes',
    previousPage: 'Afficher les lignes précédentes',
    moveEarlier: 'Avancer d’un jour',
    moveLater: 'Reporter d’un jour',
    startEarlier: 'Avancer le début d’un jour',
    startLater: 'Reporter le début d’un jour',
    dueEarlier: 'Avancer l’échéance d’un jour',
    dueLater: 'Reporter l’échéance d’un jour',
  },
  undoMessage: {
    move: 'Nouvelles dates de « {{title}} » : {{dates}}',
    start: '« {{title}} » commence désormais le {{start}}',
    due: 'L’échéance de « {{title}} » passe au {{due}}',
  },
  unscheduled: { title: 'Non planifié', setDates: 'Planifier' },
  noItems: {
    title: 'Rien de prévu pour l’instant',
    message:
      'Ajoutez des tâches ou des jalons datés pour les voir sur le planning.',
    addTask: 'Ajouter une tâche',
    addMilestone: 'Ajouter un jalon',
  },
  noDates: {
    title: 'Pas encore de dates',
    message:
      'Donnez une date à vos tâches ou jalons pour les voir sur le planning.',
  },
};
