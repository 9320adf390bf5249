export const forms = {
  title: 'Titre',
  characterCount: '{{length, number}} / {{maxLength, number}}',
  errors: {
    titleRequired: 'Saisissez un titre',
    nameRequired: 'Saisissez un nom',
    tooLong: 'Utilisez {{maxLength, number}} caractères au maximum',
    duplicateName: 'Une catégorie porte déjà ce nom',
    dateOrder: 'L’échéance ne peut pas précéder la date de début',
    emailInvalid: 'Saisissez une adresse comme nom@example.com',
    emailDuplicate: 'Cette adresse figure déjà dans la liste',
    emailLimit: 'Vous pouvez ajouter jusqu’à {{maxCount}} adresses',
  },
  dates: {
    start: 'Début',
    due: 'Échéance',
    startDate: 'Date de début',
    dueDate: 'Date d’échéance',
    none: 'Aucune date',
    clearStart: 'Effacer la date de début',
    clearDue: 'Effacer la date d’échéance',
  },
  emails: {
    input: 'Ajouter une adresse e-mail',
    add: 'Ajouter {{address}}',
    remove: 'Retirer {{address}}',
  },
  discard: {
    title: 'Abandonner les modifications ?',
    message: 'Vos modifications n’ont pas été enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
};
