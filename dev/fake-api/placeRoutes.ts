import type { FakeRoute } from './fakeRoute';

export const placeRoutes: FakeRoute[] = [];
