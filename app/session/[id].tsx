import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionScreen } from '@/components/history/SessionScreen';

export default function SessionPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionScreen key={id} id={id} />;
}
