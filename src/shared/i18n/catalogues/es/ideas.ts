export const ideas = {
  newNote: 'Nueva nota',
  newSketch: 'Nuevo boceto',
  kinds: {
    note: 'Nota',
    sketch: 'Boceto',
  },
  statuses: {
    idea: 'Idea',
    converted: 'Proyecto',
  },
  newIdea: {
    title: 'Nueva idea',
    noteHint: 'Ponla por escrito',
    sketchHint: 'Dibújala a mano',
  },
  search: {
    label: 'Buscar ideas',
    clear: 'Borrar búsqueda',
  },
  filter: {
    label: 'Filtrar por categoría',
    all: 'Todas',
    showAll: 'Ver todas las ideas',
    manage: 'Gestionar',
    manageLabel: 'Gestionar categorías',
    categoryHint: 'Mantén pulsada una idea para darle una categoría.',
  },
  empty: {
    title: 'Aún no hay ideas',
    message:
      'Escríbelas o dibújalas. Las buenas podrán convertirse en proyectos.',
  },
  noResults: {
    title: 'Sin resultados',
    message: 'Revisa la ortografía o prueba con menos palabras.',
    categoryMessage: 'Nada en esta categoría coincide con tu búsqueda.',
    searchAll: 'Buscar en todas las ideas',
  },
  emptyCategory: {
    title: 'Aquí no hay ideas',
    message: 'Toca + para añadir la primera idea a esta categoría.',
    uncategorisedMessage: 'Todas las ideas tienen categoría.',
  },
  editor: {
    editNote: 'Editar nota',
    bodyPlaceholder: '¿Cuál es la idea?',
  },
  detail: {
    changeCategory: '{{name}}, cambiar categoría',
    sketch: 'Boceto: {{title}}',
    created: 'Creada',
    edited: 'Editada',
    convert: 'Convertir en proyecto',
    openProject: 'Abrir proyecto vinculado',
  },
  delete: {
    title: '¿Eliminar esta idea?',
    convertedMessage:
      'El proyecto se conserva y guarda esta idea tal como estaba al convertirla.',
    confirm: 'Eliminar idea',
  },
  share: {
    category: 'Categoría: {{name}}',
    sketchNotice: 'Esta idea contiene un boceto.',
  },
};
