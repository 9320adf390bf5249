export const sketch = {
  defaultTitle: 'Boceto, {{date}}',
  titlePlaceholder: 'Añade un título',
  details: 'Detalles',
  canvas_one: 'Lienzo, {{count, number}} trazo',
  canvas_many: 'Lienzo, {{count, number}} de trazos',
  canvas_other: 'Lienzo, {{count, number}} trazos',
  redo: 'Rehacer',
  clear: 'Vaciar el lienzo',
  color: 'Color del lápiz',
  tools: {
    label: 'Herramienta',
    pen: 'Lápiz',
    eraser: 'Goma de borrar',
  },
  widths: {
    label: 'Grosor del trazo',
    thin: 'Trazo fino',
    medium: 'Trazo medio',
    thick: 'Trazo grueso',
  },
  capacity: {
    almostFull: 'Este boceto está casi lleno.',
    full: 'Este boceto está lleno. Borra o deshaz un trazo para seguir, o guárdalo tal cual.',
  },
  errors: {
    empty: 'Dibuja algo antes de guardar.',
  },
};
