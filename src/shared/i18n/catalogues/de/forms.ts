export const forms = {
  title: 'Titel',
  characterCount: '{{length, number}} / {{maxLength, number}}',
  errors: {
    titleRequired: 'Gib einen Titel ein',
    nameRequired: 'Gib einen Namen ein',
    tooLong: 'Verwende höchstens {{maxLength, number}} Zeichen',
    duplicateName: 'Eine Kategorie mit diesem Namen gibt es schon',
    dateOrder: 'Das Enddatum darf nicht vor dem Startdatum liegen',
    emailInvalid: 'Gib eine Adresse wie name@example.com ein',
    emailDuplicate: 'Diese Adresse steht schon auf der Liste',
    emailLimit: 'Du kannst höchstens {{maxCount}} Adressen hinzufügen',
  },
  dates: {
    start: 'Start',
    due: 'Ende',
    startDate: 'Startdatum',
    dueDate: 'Enddatum',
    none: 'Kein Datum',
    clearStart: 'Startdatum entfernen',
    clearDue: 'Enddatum entfernen',
  },
  emails: {
    input: 'E-Mail-Adresse hinzufügen',
    add: '{{address}} hinzufügen',
    remove: '{{address}} entfernen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Änderungen sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
