export const sketch = {
  defaultTitle: 'Croquis, {{date}}',
  titlePlaceholder: 'Ajouter un titre',
  details: 'Détails',
  canvas_one: 'Zone de dessin, {{count, number}} trait',
  canvas_many: 'Zone de dessin, {{count, number}} de traits',
  canvas_other: 'Zone de dessin, {{count, number}} traits',
  redo: 'Rétablir',
  clear: 'Tout effacer',
  color: 'Couleur du stylo',
  tools: {
    label: 'Outil',
    pen: 'Stylo',
    eraser: 'Gomme',
  },
  widths: {
    label: 'Épaisseur du trait',
    thin: 'Trait fin',
    medium: 'Trait moyen',
    thick: 'Trait épais',
  },
  capacity: {
    almostFull: 'Ce croquis est presque plein.',
    full: 'Ce croquis est plein. Gommez ou annulez un trait pour continuer, ou enregistrez-le tel quel.',
  },
  errors: {
    empty: 'Dessinez quelque chose avant d’enregistrer.',
  },
};
