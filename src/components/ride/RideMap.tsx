import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, size, space } from '@/constants/theme';
import { useRide, useRouteAtM } from '@/hooks/useRide';
import { boundsOf } from '@/lib/geo/frame';
import { sliceLine } from '@/lib/geo/line';
import { metresBetween, travel, type LatLon } from '@/lib/geo/sphere';
import { IconButton } from '../common/Button';
import { Card } from '../common/Layout';
import { RouteMap } from '../map/RouteMap';
import type { MapLayer } from '../map/types';
import { LINE_WIDTH, windLayer } from '../map/windLayers';

const HEIGHT = 190;
/** The close view reaches this far around the rider, and moves on once they are half way to its edge. */
const CLOSE_M = 500;
const ROUTE_STEP_M = 250;

const greyLayer = (pieces: readonly (readonly LatLon[])[], color: string): MapLayer => ({
  lines: pieces.filter((points) => points.length > 1).map((points) => ({ points, color })),
  width: LINE_WIDTH - 1,
});

/** The route ahead in its wind colours, the track so far, and the rider. A fix moves only the dot and the track's tail. */
export function RideMap(): ReactElement | null {
  const { t } = useTranslation();
  const line = useRide(({ guide }) => guide?.leg.line);
  const spans = useRide(({ ahead }) => ahead?.spans);
  const { finished, tail } = useRide(({ trace }) => trace);
  const rider = useRide(({ state }) => state.motion.fix);
  const atM = useRouteAtM(ROUTE_STEP_M);
  const [wantsClose, setWantsClose] = useState(false);
  const [centre, setCentre] = useState<LatLon | null>(rider);
  if (rider && (!centre || metresBetween(centre, rider) > CLOSE_M / 2)) setCentre(rider);

  const whole = useMemo(() => line && boundsOf(line.points), [line]);
  const close = useMemo(
    () => centre && boundsOf([0, 90, 180, 270].map((deg) => travel(centre, deg, CLOSE_M))),
    [centre],
  );
  const behind = useMemo(() => greyLayer(line ? [sliceLine(line, 0, atM)] : [], colors.border), [line, atM]);
  const done = useMemo(() => greyLayer(finished, colors.faint), [finished]);
  const latest = useMemo(() => greyLayer([tail], colors.faint), [tail]);
  const toCome = useMemo(
    () =>
      line ? [windLayer(line, spans ?? [{ tone: 'unknown', fromM: 0, toM: line.lengthM }], atM, line.lengthM)] : [],
    [line, spans, atM],
  );

  const bounds = (wantsClose ? close : whole) ?? close;
  if (!bounds) return null;
  return (
    <Card>
      <RouteMap bounds={bounds} layers={[behind, done, latest, ...toCome]} dot={rider} height={HEIGHT} />
      {whole && close && (
        <IconButton
          icon={wantsClose ? 'expand-outline' : 'locate-outline'}
          label={t(wantsClose ? 'ride.showWhole' : 'ride.showClose')}
          iconSize={size.tabIcon}
          onPress={() => setWantsClose(!wantsClose)}
          style={styles.zoom}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: space.hair, right: space.hair, width: size.rideTarget, height: size.rideTarget },
});
