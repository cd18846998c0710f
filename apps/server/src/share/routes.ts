import type { Feature } from '../platform/context';

export const shareRoutes: Feature = async () => {};
