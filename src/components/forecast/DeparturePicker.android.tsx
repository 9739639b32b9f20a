import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import type { PickerProps } from './pickerProps';

/** Android has no dialog for both, so the day is asked first and then the time. */
export function DeparturePicker({ valueMs, minMs, maxMs, label, spoken, onChange }: PickerProps): ReactElement {
  const askTime = (day: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });

  const askDay = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(valueMs),
      minimumDate: new Date(minMs),
      maximumDate: new Date(maxMs),
      onValueChange: (_event, day) => askTime(day),
    });

  return <Button icon="calendar-outline" label={label} aria-label={spoken} scale="small" onPress={askDay} />;
}
