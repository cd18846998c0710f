import type { Feature } from '../platform/context';

export const mediaRoutes: Feature = async () => {};
