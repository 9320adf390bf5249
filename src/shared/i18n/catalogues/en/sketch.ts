export const sketch = {
  defaultTitle: 'Sketch, {{date}}',
  titlePlaceholder: 'Add a title',
  details: 'Details',
  canvas_one: 'Canvas, {{count, number}} stroke',
  canvas_other: 'Canvas, {{count, number}} strokes',
  redo: 'Redo',
  clear: 'Clear canvas',
  color: 'Pen colour',
  tools: {
    label: 'Tool',
    pen: 'Pen',
    eraser: 'Eraser',
  },
  widths: {
    label: 'Line width',
    thin: 'Thin line',
    medium: 'Medium line',
    thick: 'Thick line',
  },
  capacity: {
    almostFull: 'This sketch is almost full.',
    full: 'This sketch is full. Erase or undo to draw more, or save it as it is.',
  },
  errors: {
    empty: 'Draw something before you save.',
  },
} as const;
