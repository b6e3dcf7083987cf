import { createContext, useContext } from 'react';

import type { Ports } from '@/services/ports';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = useContext(PortsContext);
  if (!ports) throw new Error('No entry point has handed in the ports');
  return ports;
}
