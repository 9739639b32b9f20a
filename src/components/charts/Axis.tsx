import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useSettings';
import { clockTime } from '@/utils/dates';
import { plain } from '@/utils/numbers';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const TICKS = [0, 1 / 3, 2 / 3, 1];

/** Distance and clock time, for every chart above it. */
export function Axis({ lengthM, timeAt }: { lengthM: number; timeAt: (atM: number) => number }): ReactElement {
  const { symbol, size } = useFormat().units.distance;
  const decimals = lengthM / size < 10 ? 1 : 0;
  return (
    <Row spread>
      {TICKS.map((share) => (
        <Text
          key={share}
          variant="tiny"
          color={colors.soft}
          style={{ textAlign: share === 0 ? 'left' : share === 1 ? 'right' : 'center' }}
        >
          {`${plain((share * lengthM) / size, share > 0 ? decimals : 0)} ${symbol}\n${clockTime(timeAt(share * lengthM))}`}
        </Text>
      ))}
    </Row>
  );
}
