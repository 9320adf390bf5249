export const backup = {
  title: 'Backup',
  recordCount: '{{value, number}}',
  introduction: {
    title: 'Keep a copy of your work',
    message:
      'Everything is stored only on this phone, and deleting the app deletes its data. Keep a backup somewhere else.',
  },
  contents: {
    title: 'What a backup contains',
    note: 'One file of up to {{megabytes}} MB, without drafts or settings. It is not encrypted, so choose a private place for it.',
    empty: 'There is nothing to back up yet. Add an idea or a project first.',
  },
  collections: {
    categories: 'Categories',
    ideas: 'Ideas',
    projects: 'Projects',
    milestones: 'Milestones',
    tasks: 'Tasks',
  },
  instructions: {
    title: 'How to restore',
    iosTitle: 'On an iPhone',
    ios: 'In the Files app, touch and hold the backup, tap Share and choose Jotline.',
    androidTitle: 'On an Android phone',
    android:
      'In your files app, tap the backup and choose Jotline under “Open with”.',
    note: 'You see what would change before you confirm. Restoring never deletes anything.',
  },
  export: {
    action: 'Save a backup',
    progress: 'Preparing the backup…',
    failed: 'Could not prepare the backup. Try again.',
    tooLarge:
      'Your data is larger than the {{megabytes}} MB that a backup can hold. Delete some large sketches or notes, then try again.',
    invalidRecord:
      'This entry could not be restored from a backup: {{recordName}}. Edit or delete it, then try again.',
  },
  restore: {
    title: 'Restore a backup',
    action: 'Restore',
    progress: 'Restoring…',
    contents: 'Backup from {{date}}',
    inspection: {
      title: 'Opening the backup',
      message: 'Nothing changes until you confirm.',
      progress: 'Checking the file…',
    },
    confirmation: {
      title: 'Restore this backup?',
      message:
        'Missing entries are added and older ones are updated. Nothing is deleted.',
    },
    upToDate: {
      title: 'Nothing to restore',
      message:
        'This backup holds nothing that is missing or newer than what is on this phone.',
    },
    restored: {
      title: 'Backup restored',
      message: 'Your ideas and projects are ready to use.',
    },
  },
  changes: {
    toAdd: '{{value, number}} to add',
    toUpdate: '{{value, number}} to update',
    added: '{{value, number}} added',
    updated: '{{value, number}} updated',
    none: 'No change',
  },
  errors: {
    nothingChanged: 'Nothing was changed.',
    unreadable: {
      title: 'Could not read the file',
      message:
        'Open the file with Jotline again. If it is in the cloud, download it first.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'Jotline restores backups of up to {{megabytes}} MB.',
    },
    notBackup: {
      title: 'This is not a Jotline backup',
      message: 'Look for a file whose name starts with “jotline-backup”.',
    },
    damaged: {
      title: 'This backup is incomplete or damaged',
      message: 'Download or copy the file again, or open another backup.',
    },
    newerVersion: {
      title: 'This backup needs a newer Jotline',
      message: 'Update the app, then open the file again.',
    },
    invalidRecord: {
      title: 'This backup has an invalid entry',
      message: 'Correct the entry in the file, or open another backup.',
    },
  },
  records: {
    category: 'Category {{number}}',
    idea: 'Idea {{number}}',
    project: 'Project {{number}}',
    milestone: 'Milestone {{number}}',
    task: 'Task {{number}}',
  },
  reasons: {
    invalidValue: '“{{field}}” is missing or not valid.',
    duplicateValue: 'Another entry has the same “{{field}}”.',
    missingReference: '“{{field}}” does not refer to a matching entry.',
  },
} as const;
