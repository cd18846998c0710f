import type { Feature } from '../platform/context';

export const moderationRoutes: Feature = async () => {};
