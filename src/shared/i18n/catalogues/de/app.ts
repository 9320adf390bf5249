export const app = {
  tabs: {
    ideas: 'Ideen',
    projects: 'Projekte',
    settings: 'Einstellungen',
  },
  openError: {
    title: 'Deine Daten lassen sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Prüfe, ob auf deinem Handy noch Speicher frei ist, und versuch es noch einmal.',
  },
  newerDatabase: {
    title: 'Aktualisiere Jotline',
    message:
      'Deine Daten stammen aus einer neueren Version von Jotline. Sie sind unverändert und öffnen sich, sobald du die App aktualisierst.',
  },
  renderError: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Alles, was du gespeichert hast, ist noch auf diesem Handy.',
  },
  drafts: {
    title: 'Weitermachen, wo du aufgehört hast?',
    message:
      'Jotline wurde vor dem Speichern geschlossen und hat einen Entwurf behalten.',
    untitled: 'Ohne Titel',
    continue: 'Entwurf fortsetzen',
    discard: 'Entwurf verwerfen',
    later: 'Später entscheiden',
    kinds: {
      note: 'Notiz',
      sketch: 'Skizze',
      category: 'Kategorie',
      project: 'Projekt',
      milestone: 'Meilenstein',
      task: 'Aufgabe',
    },
  },
};
