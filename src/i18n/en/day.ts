export const day = {
  today: 'Today, {{date}}',
  tomorrow: 'Tomorrow, {{date}}',
  noClasses: 'No classes',
  noSchool: 'No school',
  otherTimes: 'Other times',
  addOnce: 'Add once',
  closed: 'No school on {{date}}',
  restore: { classes: 'Restore classes', times: 'Restore times' },
  restored: { classes: 'Classes restored for {{date}}', times: 'Times restored for {{date}}' },
  follow: {
    title: 'Follow a day',
    target: 'Day to change',
    source: 'Tap the date whose classes it takes. That can be a day off.',
    done: '{{date}} follows {{sourceDate}}',
  },
  rotation: {
    week: { title: 'Which week is {{dates}}?', effect: 'Later weeks count on from it. Earlier ones stay as they are.' },
    day: { title: 'Which day is {{dates}}?', effect: 'Later days count on from it. Earlier ones stay as they are.' },
    done: '{{dates}} is now {{name}}',
  },
} as const;
