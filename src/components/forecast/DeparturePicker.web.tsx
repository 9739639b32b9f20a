import { format } from 'date-fns/format';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../common/Button';
import type { PickerProps } from './pickerProps';

const onLocalClock = (atMs: number): string => format(atMs, "yyyy-MM-dd'T'HH:mm");

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  colorScheme: 'dark',
  cursor: 'pointer',
};

/** The browser's own picker, lying unseen over a button that looks like the others. */
export function DeparturePicker({ valueMs, minMs, maxMs, label, spoken, onChange }: PickerProps): ReactElement {
  return (
    <View>
      <Button icon="calendar-outline" label={label} scale="small" aria-hidden tabIndex={-1} onPress={() => {}} />
      <input
        type="datetime-local"
        aria-label={spoken}
        value={onLocalClock(valueMs)}
        min={onLocalClock(minMs)}
        max={onLocalClock(maxMs)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => onChange(target.value ? new Date(target.value).getTime() : minMs)}
        style={COVER}
      />
    </View>
  );
}
