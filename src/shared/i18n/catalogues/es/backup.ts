export const backup = {
  title: 'Copia de seguridad',
  recordCount: '{{value, number}}',
  introduction: {
    title: 'Guarda una copia de tu trabajo',
    message:
      'Todo se guarda solo en este teléfono, y al eliminar la app se eliminan sus datos. Conserva una copia de seguridad en otro lugar.',
  },
  contents: {
    title: 'Qué incluye la copia',
    note: 'Un solo archivo de hasta {{megabytes}} MB, sin borradores ni ajustes. No está cifrado, así que elige un lugar privado.',
    empty: 'Aún no hay nada que guardar. Añade primero una idea o un proyecto.',
  },
  collections: {
    categories: 'Categorías',
    ideas: 'Ideas',
    projects: 'Proyectos',
    milestones: 'Hitos',
    tasks: 'Tareas',
  },
  instructions: {
    title: 'Cómo restaurar',
    iosTitle: 'En un iPhone',
    ios: 'En la app Archivos, mantén pulsada la copia, toca Compartir y elige Jotline.',
    androidTitle: 'En un teléfono Android',
    android:
      'En tu app de archivos, toca la copia y elige Jotline en «Abrir con».',
    note: 'Verás qué cambiaría antes de confirmar. Al restaurar nunca se elimina nada.',
  },
  export: {
    action: 'Guardar una copia',
    progress: 'Preparando la copia…',
    failed: 'No se pudo preparar la copia. Inténtalo de nuevo.',
    tooLarge:
      'Tus datos superan los {{megabytes}} MB que caben en una copia. Elimina algunos bocetos o notas grandes e inténtalo de nuevo.',
    invalidRecord:
      'Este elemento no se podría restaurar: {{recordName}}. Edítalo o elimínalo e inténtalo de nuevo.',
  },
  restore: {
    title: 'Restaurar una copia',
    action: 'Restaurar',
    progress: 'Restaurando…',
    contents: 'Copia del {{date}}',
    inspection: {
      title: 'Abriendo la copia',
      message: 'No cambia nada hasta que confirmes.',
      progress: 'Comprobando el archivo…',
    },
    confirmation: {
      title: '¿Restaurar esta copia?',
      message:
        'Se añaden los elementos que faltan y se actualizan los más antiguos. No se elimina nada.',
    },
    upToDate: {
      title: 'Nada que restaurar',
      message:
        'Esta copia no contiene nada que falte en este teléfono ni nada más reciente.',
    },
    restored: {
      title: 'Copia restaurada',
      message: 'Tus ideas y proyectos están listos.',
    },
  },
  changes: {
    toAdd: '{{value, number}} por añadir',
    toUpdate: '{{value, number}} por actualizar',
    added: 'Elementos añadidos: {{value, number}}',
    updated: 'Elementos actualizados: {{value, number}}',
    none: 'Sin cambios',
  },
  errors: {
    nothingChanged: 'No se ha cambiado nada.',
    unreadable: {
      title: 'No se pudo leer el archivo',
      message:
        'Abre el archivo con Jotline otra vez. Si está en la nube, descárgalo primero.',
    },
    tooLarge: {
      title: 'Este archivo es demasiado grande',
      message: 'Jotline restaura copias de hasta {{megabytes}} MB.',
    },
    notBackup: {
      title: 'Esto no es una copia de Jotline',
      message: 'Busca un archivo cuyo nombre empiece por «jotline-backup».',
    },
    damaged: {
      title: 'Esta copia está incompleta o dañada',
      message: 'Vuelve a descargar o copiar el archivo, o abre otra copia.',
    },
    newerVersion: {
      title: 'Esta copia necesita una versión más reciente de Jotline',
      message: 'Actualiza la app y vuelve a abrir el archivo.',
    },
    invalidRecord: {
      title: 'Esta copia tiene un elemento no válido',
      message: 'Corrige el elemento en el archivo o abre otra copia.',
    },
  },
  records: {
    category: 'Categoría {{number}}',
    idea: 'Idea {{number}}',
    project: 'Proyecto {{number}}',
    milestone: 'Hito {{number}}',
    task: 'Tarea {{number}}',
  },
  reasons: {
    invalidValue: '«{{field}}» falta o no es válido.',
    duplicateValue: 'Otro elemento tiene el mismo «{{field}}».',
    missingReference: '«{{field}}» no remite a ningún elemento válido.',
  },
} as const;
