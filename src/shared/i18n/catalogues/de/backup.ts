export const backup = {
  title: 'Sicherung',
  recordCount: '{{value, number}}',
  introduction: {
    title: 'Sichere deine Arbeit',
    message:
      'Alles ist nur auf diesem Handy gespeichert. Wenn du die App löschst, löschst du auch ihre Daten. Bewahre eine Sicherung woanders auf.',
  },
  contents: {
    title: 'Inhalt der Sicherung',
    note: 'Eine Datei mit bis zu {{megabytes}} MB, ohne Entwürfe und Einstellungen. Sie ist nicht verschlüsselt, leg sie also an einem geschützten Ort ab.',
    empty:
      'Es gibt noch nichts zu sichern. Leg zuerst eine Idee oder ein Projekt an.',
  },
  collections: {
    categories: 'Kategorien',
    ideas: 'Ideen',
    projects: 'Projekte',
    milestones: 'Meilensteine',
    tasks: 'Aufgaben',
  },
  instructions: {
    title: 'Wiederherstellen',
    iosTitle: 'Auf dem iPhone',
    ios: 'Halte die Sicherung in der App „Dateien“ gedrückt, tippe auf „Teilen“ und wähle Jotline.',
    androidTitle: 'Auf einem Android-Handy',
    android:
      'Tippe in deiner Dateien-App auf die Sicherung und wähle unter „Öffnen mit“ Jotline.',
    note: 'Bevor du bestätigst, siehst du, was sich ändert. Dabei wird nie etwas gelöscht.',
  },
  export: {
    action: 'Sicherung speichern',
    progress: 'Sicherung wird erstellt …',
    failed:
      'Die Sicherung konnte nicht erstellt werden. Versuch es noch einmal.',
    tooLarge:
      'Deine Daten sind größer als die {{megabytes}} MB, die in eine Sicherung passen. Lösche einige große Skizzen oder Notizen und versuch es noch einmal.',
    invalidRecord:
      'Dieser Eintrag ließe sich nicht wiederherstellen: {{recordName}}. Bearbeite oder lösche ihn und versuch es noch einmal.',
  },
  restore: {
    title: 'Wiederherstellen',
    action: 'Übernehmen',
    progress: 'Wird übernommen …',
    contents: 'Sicherung vom {{date}}',
    inspection: {
      title: 'Sicherung wird geöffnet',
      message: 'Es ändert sich nichts, bevor du bestätigst.',
      progress: 'Datei wird geprüft …',
    },
    confirmation: {
      title: 'Diese Sicherung übernehmen?',
      message:
        'Fehlende Einträge kommen hinzu, ältere werden aktualisiert. Nichts wird gelöscht.',
    },
    upToDate: {
      title: 'Alles schon da',
      message:
        'Alles aus dieser Sicherung ist auf diesem Handy schon vorhanden und aktuell.',
    },
    restored: {
      title: 'Sicherung übernommen',
      message: 'Deine Ideen und Projekte sind bereit.',
    },
  },
  changes: {
    toAdd: '{{value, number}} neu',
    toUpdate: '{{value, number}} zu aktualisieren',
    added: '{{value, number}} hinzugefügt',
    updated: '{{value, number}} aktualisiert',
    none: 'Keine Änderung',
  },
  errors: {
    nothingChanged: 'Es wurde nichts geändert.',
    unreadable: {
      title: 'Die Datei ließ sich nicht lesen',
      message:
        'Öffne die Datei noch einmal mit Jotline. Liegt sie in der Cloud, lade sie zuerst herunter.',
    },
    tooLarge: {
      title: 'Diese Datei ist zu groß',
      message:
        'Jotline stellt Sicherungen mit bis zu {{megabytes}} MB wieder her.',
    },
    notBackup: {
      title: 'Das ist keine Sicherung von Jotline',
      message:
        'Suche nach einer Datei, deren Name mit „jotline-backup“ beginnt.',
    },
    damaged: {
      title: 'Diese Sicherung ist unvollständig oder beschädigt',
      message:
        'Lade die Datei erneut herunter, kopiere sie noch einmal oder öffne eine andere Sicherung.',
    },
    newerVersion: {
      title: 'Diese Sicherung braucht eine neuere Version von Jotline',
      message: 'Aktualisiere die App und öffne die Datei dann noch einmal.',
    },
    invalidRecord: {
      title: 'Diese Sicherung hat einen ungültigen Eintrag',
      message:
        'Korrigiere den Eintrag in der Datei oder öffne eine andere Sicherung.',
    },
  },
  records: {
    category: 'Kategorie {{number}}',
    idea: 'Idee {{number}}',
    project: 'Projekt {{number}}',
    milestone: 'Meilenstein {{number}}',
    task: 'Aufgabe {{number}}',
  },
  reasons: {
    invalidValue: '„{{field}}“ fehlt oder ist ungültig.',
    duplicateValue: '„{{field}}“ kommt schon in einem anderen Eintrag vor.',
    missingReference: '„{{field}}“ verweist auf keinen passenden Eintrag.',
  },
} as const;
