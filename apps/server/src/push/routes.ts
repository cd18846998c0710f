import type { Feature } from '../platform/context';

export const pushRoutes: Feature = async () => {};
