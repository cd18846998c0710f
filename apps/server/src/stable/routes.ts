import type { Feature } from '../platform/context';

export const stableRoutes: Feature = async () => {};
