import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import type { MapProps } from '@/services/device/types';
import { useTheme } from '@/theme/ThemeContext';
import { layOutLabels, type Box } from './labelLayout';
import { listReservedBoxes, PlotBackdrop } from './PlotBackdrop';
import { estimateLandmarkSize, estimateMarkerSize, LandmarkLabel, MarkerLabel } from './PlotLabels';
import { createProjection, type Point, type Size } from './projection';

// More labels would hide each other's positions. Later markers are dots.
const MAX_MARKER_LABEL_COUNT = 10;
const MAX_MARKER_OFFSET = 126;
const MAX_LANDMARK_OFFSET = 42;

/** Marks the true position, and joins it to a label that had to move. */
function Anchor({ point, box, color }: { point: Point; box: Box | undefined; color: string }): ReactNode {
  return (
    <G>
      {box && (
        <Line
          x1={point.x}
          y1={point.y}
          x2={box.x + box.height / 2}
          y2={box.y + box.height / 2}
          stroke={color}
          strokeWidth={1.5}
        />
      )}
      <Circle cx={point.x} cy={point.y} r={4} fill={color} />
    </G>
  );
}

function PlotContent({ markers, landmarks, size }: MapProps & { size: Size }): ReactNode {
  const { colors } = useTheme();
  const { toPoint, scaleBar } = createProjection([...markers, ...landmarks], size);
  const labelledMarkers = markers.slice(0, MAX_MARKER_LABEL_COUNT);
  const boxes = layOutLabels(
    [
      ...labelledMarkers.map((marker) => ({
        ...estimateMarkerSize(marker),
        anchor: toPoint(marker),
        maxOffset: MAX_MARKER_OFFSET,
      })),
      ...landmarks.map((landmark) => ({
        ...estimateLandmarkSize(landmark),
        anchor: toPoint(landmark),
        maxOffset: landmark.isOrigin ? MAX_MARKER_OFFSET : MAX_LANDMARK_OFFSET,
      })),
    ],
    size,
    listReservedBoxes(size, scaleBar),
  );
  const markerBoxes = boxes.slice(0, labelledMarkers.length);
  const landmarkBoxes = boxes.slice(labelledMarkers.length);
  const origin = landmarks.find((landmark) => landmark.isOrigin);

  return (
    <>
      <PlotBackdrop size={size} scaleBar={scaleBar} origin={origin && toPoint(origin)}>
        {landmarks.map((landmark, index) => {
          const box = landmarkBoxes[index];
          return box && <Anchor key={landmark.id} point={toPoint(landmark)} box={box} color={colors.inputBorder} />;
        })}
        {markers.map((marker, index) => {
          const point = toPoint(marker);
          return (
            <G key={marker.id}>
              {marker.tone === 'danger' && (
                <Circle cx={point.x} cy={point.y} r={28} fill={colors.danger} opacity={0.16} />
              )}
              <Anchor point={point} box={markerBoxes[index]} color={colors[marker.tone]} />
            </G>
          );
        })}
      </PlotBackdrop>
      {landmarks.map((landmark, index) => {
        const box = landmarkBoxes[index];
        return box && <LandmarkLabel key={landmark.id} landmark={landmark} box={box} />;
      })}
      {labelledMarkers.map((marker, index) => {
        const box = markerBoxes[index];
        return box && <MarkerLabel key={marker.id} marker={marker} box={box} />;
      })}
    </>
  );
}

/** Draws positions to scale among known landmarks. It needs no tiles, key or signal. */
export function PositionPlot(props: MapProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      // A screen behind the current one can report a width of zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <PlotContent {...props} size={size} />}
    </View>
  );
}
