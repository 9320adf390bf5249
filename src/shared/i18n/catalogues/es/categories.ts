export const categories = {
  title: 'Categorías',
  uncategorised: 'Sin categoría',
  add: 'Nueva categoría',
  ideaCount_one: '{{count, number}} idea',
  ideaCount_many: '{{count, number}} de ideas',
  ideaCount_other: '{{count, number}} ideas',
  readError: 'No se pudieron cargar tus categorías.',
  pickerTitle: 'Categoría de «{{title}}»',
  field: {
    label: 'Categoría',
    new: 'Nueva',
  },
  form: {
    editTitle: 'Editar categoría',
    name: 'Nombre',
    color: 'Color',
  },
  empty: {
    title: 'Aún no hay categorías',
    message: 'Ordena tus ideas por temas, como Casa, Trabajo o Viajes.',
  },
  delete: {
    label: 'Eliminar {{name}}',
    title: '¿Eliminar «{{name}}»?',
    unusedMessage: 'No hay ideas en esta categoría.',
    message_one: '{{count, number}} idea se conserva y pasa a «Sin categoría».',
    message_many:
      '{{count, number}} de ideas se conservan y pasan a «Sin categoría».',
    message_other:
      '{{count, number}} ideas se conservan y pasan a «Sin categoría».',
    confirm: 'Eliminar categoría',
  },
};
