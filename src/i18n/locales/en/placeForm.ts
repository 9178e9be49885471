export const placeForm = {} as const;
