export const forms = {
  title: 'Título',
  characterCount: '{{length, number}} / {{maxLength, number}}',
  errors: {
    titleRequired: 'Escribe un título',
    nameRequired: 'Escribe un nombre',
    tooLong: 'Usa {{maxLength, number}} caracteres como máximo',
    duplicateName: 'Ya existe una categoría con este nombre',
    dateOrder: 'La fecha límite no puede ser anterior a la de inicio',
    emailInvalid: 'Escribe una dirección como nombre@example.com',
    emailDuplicate: 'Esta dirección ya está en la lista',
    emailLimit: 'Puedes añadir hasta {{maxCount}} direcciones',
  },
  dates: {
    start: 'Inicio',
    due: 'Fecha límite',
    startDate: 'Fecha de inicio',
    dueDate: 'Fecha límite',
    none: 'Sin fecha',
    clearStart: 'Borrar la fecha de inicio',
    clearDue: 'Borrar la fecha límite',
  },
  emails: {
    input: 'Añadir dirección de correo',
    add: 'Añadir {{address}}',
    remove: 'Quitar {{address}}',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Tus cambios no se han guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
