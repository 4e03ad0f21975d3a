export const farms = {
  field: {
    newTitle: 'New field',
    editTitle: 'Edit field',
    name: 'Field name',
    saved: 'Field saved',
    delete: 'Delete field',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage_zero: 'No crop plan uses this field.',
    deleteMessage_one: 'Its crop plan stays, under this field’s name.',
    deleteMessage_other: 'Its {{count}} crop plans stay, under this field’s name.',
    deleted: 'Field deleted',
  },
} as const;
