import type { Feature } from '../platform/context';

export const recoveryRoutes: Feature = async () => {};
