import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export function useOnline(): boolean {
  const { network } = useServices();
  const [online, setOnline] = useState(true);
  useEffect(() => network.watch((connection) => setOnline(connection.online)), [network]);
  return online;
}
