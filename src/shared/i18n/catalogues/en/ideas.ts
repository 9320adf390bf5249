export const ideas = {
  newNote: 'New note',
  newSketch: 'New sketch',
  kinds: {
    note: 'Note',
    sketch: 'Sketch',
  },
  statuses: {
    idea: 'Idea',
    converted: 'Project',
  },
  newIdea: {
    title: 'New idea',
    noteHint: 'Write it down',
    sketchHint: 'Draw it by hand',
  },
  search: {
    label: 'Search ideas',
    clear: 'Clear search',
  },
  filter: {
    label: 'Filter by category',
    all: 'All',
    showAll: 'Show all ideas',
    manage: 'Manage',
    manageLabel: 'Manage categories',
    categoryHint: 'Touch and hold an idea to give it a category.',
  },
  empty: {
    title: 'No ideas yet',
    message:
      'Write it down or draw it. The good ones can become projects later.',
  },
  noResults: {
    title: 'No matching ideas',
    message: 'Check the spelling or try fewer words.',
    categoryMessage: 'Nothing in this category matches your search.',
    searchAll: 'Search all ideas',
  },
  emptyCategory: {
    title: 'No ideas here',
    message: 'Tap + to add the first idea to this category.',
    uncategorisedMessage: 'Every idea has a category.',
  },
  editor: {
    editNote: 'Edit note',
    bodyPlaceholder: 'What’s the idea?',
  },
  detail: {
    changeCategory: '{{name}}, change category',
    sketch: 'Sketch: {{title}}',
    created: 'Created',
    edited: 'Edited',
    convert: 'Convert to project',
    openProject: 'Open linked project',
  },
  delete: {
    title: 'Delete this idea?',
    convertedMessage:
      'The project stays, and keeps this idea as it was when you converted it.',
    confirm: 'Delete idea',
  },
  share: {
    category: 'Category: {{name}}',
    sketchNotice: 'This idea contains a sketch.',
  },
} as const;
