import { createContext, useContext } from 'react';
import { createServices, type Services } from '@/services/createServices';
import { thisDevice } from '@/services/thisDevice';

/** Provided only to run the app on something other than this device, as tests do. */
export const ServicesContext = createContext<Services | null>(null);

let onThisDevice: Services | undefined;
const deviceServices = () => (onThisDevice ??= createServices(thisDevice));

export const useServices = () => useContext(ServicesContext) ?? deviceServices();

/** A feature's own service. `factory` must be a module-level function, since it is also the service's identity. */
export const useService = <Service>(factory: (services: Services) => Service) => useServices().get(factory);
