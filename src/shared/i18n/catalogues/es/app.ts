export const app = {
  tabs: {
    ideas: 'Ideas',
    projects: 'Proyectos',
    settings: 'Ajustes',
  },
  openError: {
    title: 'No se pudieron abrir tus datos',
    message:
      'No se ha eliminado nada. Comprueba que tu teléfono tiene espacio libre e inténtalo de nuevo.',
  },
  newerDatabase: {
    title: 'Actualiza Jotline',
    message:
      'Tus datos se guardaron con una versión más reciente de Jotline. Siguen intactos y se abrirán cuando actualices la app.',
  },
  renderError: {
    title: 'Algo ha salido mal',
    message: 'Todo lo que guardaste sigue en este teléfono.',
  },
  drafts: {
    title: '¿Seguir donde lo dejaste?',
    message: 'Jotline se cerró antes de guardar y conservó un borrador.',
    untitled: 'Sin título',
    continue: 'Continuar el borrador',
    discard: 'Descartar el borrador',
    later: 'Decidir más tarde',
    kinds: {
      note: 'Nota',
      sketch: 'Boceto',
      category: 'Categoría',
      project: 'Proyecto',
      milestone: 'Hito',
      task: 'Tarea',
    },
  },
};
