export const forms = {
  title: 'Title',
  characterCount: '{{length, number}} / {{maxLength, number}}',
  errors: {
    titleRequired: 'Enter a title',
    nameRequired: 'Enter a name',
    tooLong: 'Use at most {{maxLength, number}} characters',
    duplicateName: 'A category with this name already exists',
    dateOrder: 'Due date must be on or after start date',
    emailInvalid: 'Enter an address like name@example.com',
    emailDuplicate: 'This address is already on the list',
    emailLimit: 'You can add up to {{maxCount}} addresses',
  },
  dates: {
    start: 'Start',
    due: 'Due',
    startDate: 'Start date',
    dueDate: 'Due date',
    none: 'No date',
    clearStart: 'Clear start date',
    clearDue: 'Clear due date',
  },
  emails: {
    input: 'Add email address',
    add: 'Add {{address}}',
    remove: 'Remove {{address}}',
  },
  discard: {
    title: 'Discard changes?',
    message: 'Your changes have not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
