export default {
  title: 'Templates',
  newTitle: 'New template',
  editTitle: 'Edit template',
  create: 'New template',
  itemName: 'Item name',
  itemNameHint: 'Leave it empty to name each item as you add it.',
  choose: 'Choose a template',
  edit: 'Edit {{name}}',
  delete: 'Delete {{name}}',
  empty: {
    title: 'No templates yet',
    message: 'A template remembers everything but the date, for things that you add again and again.',
  },
  confirmDelete: { title: 'Delete “{{name}}”?', message: 'Items that were made from it stay as they are.' },
  saved: 'Template saved',
  deleted: 'Template deleted',
  full: 'You can keep {{max}} templates. Delete one first.',
};
