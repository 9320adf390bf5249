export const categories = {
  title: 'Categories',
  uncategorised: 'Uncategorised',
  add: 'New category',
  ideaCount_one: '{{count, number}} idea',
  ideaCount_other: '{{count, number}} ideas',
  readError: 'Could not load your categories.',
  pickerTitle: 'Category for “{{title}}”',
  field: {
    label: 'Category',
    new: 'New',
  },
  form: {
    editTitle: 'Edit category',
    name: 'Name',
    color: 'Colour',
  },
  empty: {
    title: 'No categories yet',
    message: 'Sort your ideas by topic, such as Home, Work or Travel.',
  },
  delete: {
    label: 'Delete {{name}}',
    title: 'Delete “{{name}}”?',
    unusedMessage: 'There are no ideas in this category.',
    message_one:
      'Its {{count, number}} idea is kept and moves to Uncategorised.',
    message_other:
      'Its {{count, number}} ideas are kept and move to Uncategorised.',
    confirm: 'Delete category',
  },
} as const;
