export const quickFill = {
  hint: 'Tap every <subject/> period.',
  emptyHint: 'Add a subject, then tap its periods.',
  cleared: '{{subject}} cleared. You can undo this.',
  replaced: '{{subject}} replaced. You can undo this.',
  weekSelector: 'Week to fill',
  addChip: 'Subject',
  showWeekend: 'Show weekend',
  hideWeekend: 'Hide weekend',
  add: {
    title: 'Add subjects',
    action: 'Add',
    hint: 'Press Next on the keyboard after each name to add all your subjects in one go.',
    finish: 'Start filling',
  },
  edit: {
    title: 'Edit subject',
    hint: 'This also changes the classes you have filled in. For a second location, add the subject again.',
  },
  remove: {
    title: 'Delete this {{subject}} class?',
    message: 'Its details are deleted with it.',
    cancel: 'Keep class',
    confirm: 'Delete class',
  },
  unused: {
    title_one: '{{count}} subject has no period yet',
    title_other: '{{count}} subjects have no period yet',
    message: 'Your classes are saved, but a subject without a period is not kept: {{subjects}}.',
    confirm: 'Finish anyway',
  },
} as const;
