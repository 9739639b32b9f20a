import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteScreen } from '@/components/routes/RouteScreen';

export default function RoutePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen key={id} id={id} />;
}
