export const sketch = {
  defaultTitle: 'Skizze, {{date}}',
  titlePlaceholder: 'Titel eingeben',
  details: 'Details',
  canvas_one: 'Zeichenfläche, {{count, number}} Strich',
  canvas_other: 'Zeichenfläche, {{count, number}} Striche',
  redo: 'Wiederholen',
  clear: 'Zeichenfläche leeren',
  color: 'Stiftfarbe',
  tools: {
    label: 'Werkzeug',
    pen: 'Stift',
    eraser: 'Radierer',
  },
  widths: {
    label: 'Strichstärke',
    thin: 'Dünne Linie',
    medium: 'Mittlere Linie',
    thick: 'Dicke Linie',
  },
  capacity: {
    almostFull: 'Diese Skizze ist fast voll.',
    full: 'Diese Skizze ist voll. Radiere etwas weg, um weiterzuzeichnen, oder speichere sie, wie sie ist.',
  },
  errors: {
    empty: 'Zeichne etwas, bevor du speicherst.',
  },
};
