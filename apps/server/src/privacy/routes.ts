import type { Feature } from '../platform/context';

export const privacyRoutes: Feature = async () => {};
