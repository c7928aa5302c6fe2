export const initialChecklist = [
  {
    name: 'Safety',
    itemNames: ['Life jackets for everyone', 'Flares and extinguisher', 'VHF radio check'],
  },
  { name: 'Boat', itemNames: ['Drain plug in', 'Fuel and oil', 'Battery and bilge pump'] },
  { name: 'Plan', itemNames: ['Weather and tides checked', 'Float plan left ashore'] },
];

export const checklist = {
  title: 'Launch checklist',
  progress: '%{doneCount} of %{totalCount} done',
  doneUnit: 'done',
  reset: 'Reset',
  resetTitle: 'Reset the checklist?',
  resetMessage: 'Every item will be unchecked. The items themselves stay.',
  moveUp: 'Move %{name} up',
  moveDown: 'Move %{name} down',
  saved: 'Checklist saved',
  saveFailed: 'Couldn’t save the checklist',
  emptyTitle: 'Your checklist is empty',
  emptyMessage: 'Add what you check before every launch.',
  addItems: 'Add items',
  item: {
    add: 'Add item',
    edit: 'Edit item',
    save: 'Save item',
    delete: 'Delete item',
    deleteMessage: 'It will be removed from your checklist.',
  },
  category: {
    add: 'Add category',
    edit: 'Edit category',
    save: 'Save category',
    delete: 'Delete category',
    deleteMessage: 'All the items in it will be deleted too.',
  },
};
