export const placeSheet = {} as const;
