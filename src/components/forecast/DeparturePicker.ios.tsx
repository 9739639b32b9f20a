import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import type { PickerProps } from './pickerProps';

export function DeparturePicker({ valueMs, minMs, maxMs, spoken, onChange }: PickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={colors.action}
      accessibilityLabel={spoken}
      value={new Date(valueMs)}
      minimumDate={new Date(minMs)}
      maximumDate={new Date(maxMs)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
