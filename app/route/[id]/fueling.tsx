import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FuelingScreen } from '@/components/fueling/FuelingScreen';

export default function FuelingPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FuelingScreen key={id} id={id} />;
}
