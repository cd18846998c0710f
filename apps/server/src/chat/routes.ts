import type { Feature } from '../platform/context';

export const chatRoutes: Feature = async () => {};
