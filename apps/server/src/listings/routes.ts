import type { Feature } from '../platform/context';

export const listingsRoutes: Feature = async () => {};
