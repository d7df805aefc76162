/** The rule of each text input. A test compares the lengths with server/api/openapi.yaml. */
export const textRules = {
  displayName: { minLength: 2, maxLength: 30, checksLanguage: true },
  ratingText: { maxLength: 1000, checksLanguage: true },
  photoCaption: { maxLength: 200, checksLanguage: true },
  clubName: { minLength: 1, maxLength: 80 },
  clubAddress: { maxLength: 200 },
  clubWebsite: { maxLength: 200 },
  eventTitle: { minLength: 1, maxLength: 80, checksLanguage: true },
  eventDescription: { maxLength: 500, checksLanguage: true },
  claimNote: { minLength: 1, maxLength: 500 },
  reason: { minLength: 1, maxLength: 500 },
  searchQuery: { minLength: 1, maxLength: 100 },
} as const;
