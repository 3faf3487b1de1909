export const STEPS = [
  { name: 'basics', fieldNames: ['title', 'gameTitle'] },
  { name: 'description', fieldNames: ['description', 'rules'] },
  {
    name: 'schedule',
    fieldNames: ['startAt', 'endAt', 'checkInOpensAt', 'timeZone', 'venue', 'recurrence'],
  },
  {
    name: 'entry',
    fieldNames: [
      'format',
      'maxParticipants',
      'teamSize',
      'conditions',
      'bestOf',
      'finalBestOf',
      'rewards',
    ],
  },
  {
    name: 'visibility',
    fieldNames: ['visibility', 'password', 'hasPublicResults', 'streamUrls', 'chatServerUrl'],
  },
];

export const LAST_STEP_INDEX = STEPS.length - 1;

/** Returns the index of the first step with one of the dotted `fieldPaths`, or -1. */
export const findStepIndex = (fieldPaths) => {
  const names = fieldPaths.map((path) => path.split('.')[0]);
  return STEPS.findIndex((step) => step.fieldNames.some((name) => names.includes(name)));
};
