import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { colors, radius } from '@/constants/theme';
import { useBuild, useOnline } from '@/hooks/usePhone';
import type { Bounds } from '@/lib/geo/frame';
import type { LatLon } from '@/lib/geo/sphere';
import { Glyph } from './Glyph';
import { SketchMap } from './SketchMap';
import { OUTLINE, type MapLayer, type MapLine, type MapProps } from './types';

/** No event reports failed tiles, so a map that has not loaded by then counts as unavailable. */
const TILES_WITHIN_MS = 8000;
const BREATHING_ROOM = 1.3;
const CENTRE = { x: 0.5, y: 0.5 };

const DARK_TILES = [
  { elementType: 'geometry', stylers: [{ color: colors.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.faint }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.ground }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.ground }] },
];

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

const toRegion = ({ centre, latSpan, lonSpan }: Bounds): Region => ({
  ...toLatLng(centre),
  latitudeDelta: latSpan * BREATHING_ROOM,
  longitudeDelta: lonSpan * BREATHING_ROOM,
});

/** One plain colour a line: Google fades between `strokeColors`, which would smear the wind classes. */
const Stroke = memo(function Stroke({
  points,
  color,
  dashed,
  width,
  level,
}: MapLine & { width: number; level: number }): ReactElement {
  const coordinates = points.map(toLatLng);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.ground}
        strokeWidth={width + OUTLINE}
        zIndex={2 * level}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        zIndex={2 * level + 1}
        lineDashPattern={dashed ? [12, 12] : undefined}
      />
    </>
  );
});

const Layer = memo(function Layer({ layer, level }: { layer: MapLayer; level: number }): ReactElement[] {
  return layer.lines.map((line, i) => <Stroke key={i} {...line} width={layer.width} level={level} />);
});

function GoogleMap(props: MapProps): ReactElement {
  const { bounds, layers, marks = [], dot, height, onPickPlace } = props;
  const map = useRef<MapView>(null);
  const online = useOnline();
  const [tiles, setTiles] = useState<'waiting' | 'late' | 'loaded'>('waiting');

  useEffect(() => {
    const timer = setTimeout(() => setTiles((state) => (state === 'waiting' ? 'late' : state)), TILES_WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);

  // Android reports no load while the camera moves, so it holds still until then.
  useEffect(() => {
    if (tiles === 'loaded') map.current?.animateToRegion(toRegion(bounds));
  }, [tiles, bounds]);

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        customMapStyle={DARK_TILES}
        initialRegion={toRegion(bounds)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={() => setTiles('loaded')}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPickPlace?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
        style={StyleSheet.absoluteFill}
      >
        {layers.map((layer, i) => (
          <Layer key={i} layer={layer} level={i} />
        ))}
        {marks.map(({ kind, place, towardDeg }, i) => (
          <Marker key={`${kind}${i}`} coordinate={toLatLng(place)} anchor={CENTRE} rotation={towardDeg} flat>
            <Glyph kind={kind} />
          </Marker>
        ))}
        {dot && (
          <Marker coordinate={toLatLng(dot)} anchor={CENTRE} zIndex={1}>
            <Glyph kind="dot" />
          </Marker>
        )}
      </MapView>
      {/* The map stays mounted beneath, so that late tiles can still clear the panel. */}
      {(!online || tiles === 'late') && <SketchMap {...props} />}
    </View>
  );
}

/** Whether there is a map to tap on. */
export const useHasTiles = (): boolean => useBuild().hasMapKey;

export function RouteMap(props: MapProps): ReactElement {
  return useHasTiles() ? <GoogleMap {...props} /> : <SketchMap {...props} />;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.sm } });
