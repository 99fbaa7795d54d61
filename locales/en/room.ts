export const room = {
  createTitle: 'New Room',
  editTitle: 'Edit Room',
  name: 'Name',
  namePlaceholder: 'Thesis crew, Night owls…',
  whoCanEnter: 'Who can enter',
  selectedCount: '{{selectedCount}} selected',
  capacityHint: 'Choose any number. The call holds {{capacity}} at a time.',
  search: 'Search friends',
  clearSearch: 'Clear search',
  noMatch: {
    title: 'No matching friends',
    message: 'Check the spelling, or clear the search.',
  },
  noFriends: {
    title: 'No friends yet',
    message:
      'Save the Room now, and choose who can enter once you add friends.',
  },
  delete: {
    action: 'Delete Room',
    title: 'Delete “{{name}}”?',
    message: 'Anyone in it will be disconnected. This can’t be undone.',
    confirm: 'Delete',
  },
} as const;
