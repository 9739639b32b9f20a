import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BestTimeScreen } from '@/components/forecast/BestTimeScreen';

export default function BestTimePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BestTimeScreen key={id} id={id} />;
}
