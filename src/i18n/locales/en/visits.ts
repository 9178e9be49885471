export const visits = {
  visitedToday: 'Visited today',
  visitedOn: 'Visited on…',
  visitedTodayLabel: 'Visited today: {{name}}',
  recorded: 'Visit to {{name}} recorded',
  firstVisit: 'First visit to {{name}}!',
  alreadyRecorded: 'That visit is already recorded',
  deleted: 'Visit deleted',
  confirmDate: 'Record visit',
} as const;
