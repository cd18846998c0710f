import type { Feature } from '../platform/context';

export const searchRoutes: Feature = async () => {};
