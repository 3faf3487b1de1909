// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const constraints = {
  AccountChanges: {
    displayName: { maxLength: 20, minLength: 2, type: 'string', required: false },
    games: {
      maxItems: 20,
      type: 'array',
      items: { maxLength: 60, minLength: 1, type: 'string' },
      required: false,
    },
    language: { enum: ['en', 'ja', 'es'], required: false },
    visibility: {
      type: 'object',
      properties: {
        games: { enum: ['public', 'participants', 'hidden'], required: false },
        stats: { enum: ['public', 'participants', 'hidden'], required: false },
      },
      required: false,
    },
    mutedNotificationCategories: {
      maxItems: 6,
      type: 'array',
      items: { enum: ['reminders', 'entries', 'events', 'matches', 'messages', 'achievements'] },
      required: false,
    },
    region: { maxLength: 40, minLength: 1, type: 'string', required: false },
    platforms: {
      maxItems: 20,
      type: 'array',
      items: { maxLength: 40, minLength: 1, type: 'string' },
      required: false,
    },
    ranks: { maxLength: 200, type: 'object', required: false },
  },
  Application: {
    teamName: { maxLength: 30, minLength: 1, type: 'string', required: false },
    joinCode: { maxLength: 20, minLength: 1, type: 'string', required: false },
    password: { maxLength: 200, type: 'string', required: false },
  },
  AvatarUpload: { image: { format: 'binary', type: 'string', required: true } },
  CheckIn: {
    token: { maxLength: 8000, minLength: 1, type: 'string', required: false },
    entryId: { format: 'uuid', type: 'string', required: false },
  },
  EmailSignIn: {
    email: { format: 'email', maxLength: 254, type: 'string', required: true },
    code: { maxLength: 20, minLength: 1, type: 'string', required: false },
    language: { enum: ['en', 'ja', 'es'], required: false },
  },
  EntryChanges: {
    status: {
      enum: ['pending', 'approved', 'waitlisted', 'rejected', 'withdrawn', 'removed'],
      required: true,
    },
  },
  EntryDecision: {
    status: { enum: ['approved', 'rejected'], type: 'string', required: true },
    entryIds: {
      maxItems: 2000,
      type: 'array',
      items: { format: 'uuid', type: 'string' },
      required: false,
    },
  },
  GuestList: {
    displayNames: {
      maxItems: 2000,
      minItems: 1,
      type: 'array',
      items: { maxLength: 1000, type: 'string' },
      required: true,
    },
  },
  NewBlock: { blockedUserId: { format: 'uuid', type: 'string', required: true } },
  NewTeam: {
    name: { maxLength: 30, minLength: 1, type: 'string', required: true },
    entryIds: {
      maxItems: 10,
      type: 'array',
      items: { format: 'uuid', type: 'string' },
      required: false,
    },
    guestNames: {
      maxItems: 2000,
      type: 'array',
      items: { maxLength: 1000, type: 'string' },
      required: false,
    },
  },
  NotificationSelection: {
    ids: {
      maxItems: 200,
      type: 'array',
      items: { format: 'uuid', type: 'string' },
      required: false,
    },
  },
  ProviderAttemptRequest: { language: { enum: ['en', 'ja', 'es'], required: false } },
  ProviderSignIn: {
    code: { maxLength: 200, minLength: 1, type: 'string', required: true },
    verifier: { maxLength: 200, minLength: 1, type: 'string', required: true },
  },
  TeamChanges: { name: { maxLength: 30, minLength: 1, type: 'string', required: true } },
  TeamMembership: {
    teamName: { maxLength: 30, minLength: 1, type: 'string', required: false },
    joinCode: { maxLength: 20, minLength: 1, type: 'string', required: false },
    teamId: { format: 'uuid', type: 'string', required: false },
  },
};
