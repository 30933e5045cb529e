import type { FakeRoutes } from './types';

export const contentRoutes: FakeRoutes = {};
