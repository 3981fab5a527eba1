import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { findBounds } from '@domain/geography';
import { lightColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import type { AppConfig } from '../../config';
import type { DeviceServices, MapMarker, MapProps } from '../types';

const MIN_SPAN_DEGREES = 0.02;
const SPAN_MARGIN = 1.5;

function fitRegion(markers: MapMarker[]): Region {
  const { centre, southWest, northEast } = findBounds(markers);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: Math.max(MIN_SPAN_DEGREES, (northEast.lat - southWest.lat) * SPAN_MARGIN),
    longitudeDelta: Math.max(MIN_SPAN_DEGREES, (northEast.lng - southWest.lng) * SPAN_MARGIN),
  };
}

/** A view-only map. Its tiles name the towns, so it draws no landmarks. */
export function NativeMap({ label, markers, isInteractive = false }: MapProps): ReactNode {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const markerIds = markers
    .map(({ id }) => id)
    .sort()
    .join();

  // A vehicle that moves leaves the user's zoom as it is. Another set of markers resets it.
  const showMarkers = useEffectEvent(() => mapRef.current?.animateToRegion(fitRegion(markers)));
  useEffect(() => showMarkers(), [markerIds]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={fitRegion(markers)}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ id, lat, lng, title, caption, description, tone, isStale, onPress }, index) => (
        <Marker
          // Android reads `pinColor` only when the marker is created.
          key={`${id}:${tone}`}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          description={description ?? caption}
          pinColor={lightColors[tone]}
          opacity={isStale ? 0.55 : 1}
          zIndex={markers.length - index}
          onCalloutPress={onPress}
        />
      ))}
    </MapView>
  );
}

/** Google's map view crashes when it mounts without a key. Apple's needs none. */
export function selectTileMap({ hasAndroidMapsKey }: AppConfig): DeviceServices['TileMap'] {
  return Platform.OS === 'ios' || hasAndroidMapsKey ? NativeMap : undefined;
}
