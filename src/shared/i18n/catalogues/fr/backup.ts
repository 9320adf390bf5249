export const backup = {
  title: 'Sauvegarde',
  recordCount: '{{value, number}}',
  introduction: {
    title: 'Gardez une copie de votre travail',
    message:
      'Tout est stocké uniquement sur ce téléphone, et supprimer l’application supprime ses données. Conservez une sauvegarde ailleurs.',
  },
  contents: {
    title: 'Contenu de la sauvegarde',
    note: 'Un seul fichier de {{megabytes}} Mo au plus, sans brouillons ni réglages. Il n’est pas chiffré : choisissez un emplacement privé.',
    empty:
      'Il n’y a encore rien à sauvegarder. Ajoutez d’abord une idée ou un projet.',
  },
  collections: {
    categories: 'Catégories',
    ideas: 'Idées',
    projects: 'Projets',
    milestones: 'Jalons',
    tasks: 'Tâches',
  },
  instructions: {
    title: 'Comment restaurer',
    iosTitle: 'Sur un iPhone',
    ios: 'Dans l’app Fichiers, maintenez le doigt sur la sauvegarde, touchez Partager et choisissez Jotline.',
    androidTitle: 'Sur un téléphone Android',
    android:
      'Dans votre gestionnaire de fichiers, touchez la sauvegarde et choisissez Jotline sous « Ouvrir avec ».',
    note: 'Vous voyez ce qui changerait avant de confirmer. La restauration ne supprime jamais rien.',
  },
  export: {
    action: 'Enregistrer une sauvegarde',
    progress: 'Préparation de la sauvegarde…',
    failed: 'Impossible de préparer la sauvegarde. Réessayez.',
    tooLarge:
      'Vos données dépassent les {{megabytes}} Mo qu’une sauvegarde peut contenir. Supprimez quelques notes ou croquis volumineux, puis réessayez.',
    invalidRecord:
      'Cet élément ne pourrait pas être restauré : {{recordName}}. Modifiez-le ou supprimez-le, puis réessayez.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    action: 'Restaurer',
    progress: 'Restauration…',
    contents: 'Sauvegarde du {{date}}',
    inspection: {
      title: 'Ouverture de la sauvegarde',
      message: 'Rien ne change avant votre confirmation.',
      progress: 'Vérification du fichier…',
    },
    confirmation: {
      title: 'Restaurer cette sauvegarde ?',
      message:
        'Les éléments manquants sont ajoutés et les plus anciens mis à jour. Rien n’est supprimé.',
    },
    upToDate: {
      title: 'Rien à restaurer',
      message:
        'Cette sauvegarde ne contient rien qui manque sur ce téléphone, ni rien de plus récent.',
    },
    restored: {
      title: 'Sauvegarde restaurée',
      message: 'Vos idées et vos projets sont prêts.',
    },
  },
  changes: {
    toAdd: '{{value, number}} à ajouter',
    toUpdate: '{{value, number}} à mettre à jour',
    added: 'Ajouts : {{value, number}}',
    updated: 'Mises à jour : {{value, number}}',
    none: 'Aucun changement',
  },
  errors: {
    nothingChanged: 'Rien n’a été modifié.',
    unreadable: {
      title: 'Impossible de lire le fichier',
      message:
        'Ouvrez de nouveau le fichier avec Jotline. S’il est dans le cloud, téléchargez-le d’abord.',
    },
    tooLarge: {
      title: 'Ce fichier est trop volumineux',
      message: 'Jotline restaure des sauvegardes de {{megabytes}} Mo au plus.',
    },
    notBackup: {
      title: 'Ce n’est pas une sauvegarde Jotline',
      message:
        'Cherchez un fichier dont le nom commence par « jotline-backup ».',
    },
    damaged: {
      title: 'Cette sauvegarde est incomplète ou endommagée',
      message:
        'Téléchargez ou copiez de nouveau le fichier, ou ouvrez une autre sauvegarde.',
    },
    newerVersion: {
      title: 'Cette sauvegarde nécessite une version plus récente de Jotline',
      message: 'Mettez l’application à jour, puis rouvrez le fichier.',
    },
    invalidRecord: {
      title: 'Cette sauvegarde contient un élément non valide',
      message:
        'Corrigez l’élément dans le fichier, ou ouvrez une autre sauvegarde.',
    },
  },
  records: {
    category: 'Catégorie {{number}}',
    idea: 'Idée {{number}}',
    project: 'Projet {{number}}',
    milestone: 'Jalon {{number}}',
    task: 'Tâche {{number}}',
  },
  reasons: {
    invalidValue: '« {{field}} » est absent ou non valide.',
    duplicateValue: 'Un autre élément a le même « {{field}} ».',
    missingReference: '« {{field}} » ne renvoie à aucun élément correspondant.',
  },
} as const;
