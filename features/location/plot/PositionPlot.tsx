import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import type { MapProps } from '@/services/device/types';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { layOutLabels, listLandmarkBoxes, listMarkerBoxes, type LabelBox } from './labelLayout';
import { listReservedBoxes, PlotBackdrop } from './PlotBackdrop';
import { estimateLandmarkSize, estimateMarkerSize, LandmarkLabel, MarkerLabel } from './PlotLabels';
import { createProjection, listFramedPositions, type Point, type Size } from './projection';

// More labels would hide each other's positions. Later markers are dots.
const MAX_MARKER_LABEL_COUNT = 10;

/** Marks the true position, and joins it to a label that had to move. */
function MarkerDot({ point, box, tone }: { point: Point; box: LabelBox | undefined; tone: Tone }): ReactNode {
  const color = useTheme().colors[tone];
  return (
    <G>
      {tone === 'danger' && <Circle cx={point.x} cy={point.y} r={28} fill={color} opacity={0.16} />}
      {box && (
        <Line x1={point.x} y1={point.y} x2={box.iconCentre.x} y2={box.iconCentre.y} stroke={color} strokeWidth={1.5} />
      )}
      <Circle cx={point.x} cy={point.y} r={4} fill={color} />
    </G>
  );
}

function PlotContent({ markers, landmarks, size }: MapProps & { size: Size }): ReactNode {
  const framedPositions = listFramedPositions(markers, landmarks);
  const { toPoint, scaleBar } = createProjection(framedPositions, size);
  const markerLabels = markers.map((marker, index) => ({
    marker,
    candidates: index < MAX_MARKER_LABEL_COUNT ? listMarkerBoxes(toPoint(marker), estimateMarkerSize(marker)) : [],
  }));
  const landmarkLabels = landmarks.map((landmark) => {
    const candidates = listLandmarkBoxes(toPoint(landmark), estimateLandmarkSize(landmark));
    const iconBox = candidates.at(-1);
    // Protecting every landmark would push the markers' labels far from their positions.
    return { landmark, candidates, protectedBox: framedPositions.includes(landmark) ? iconBox : undefined };
  });
  const originLabel = landmarkLabels.find(({ landmark }) => landmark.isOrigin);
  const boxes = layOutLabels(
    [
      ...(originLabel ? [originLabel] : []),
      ...markerLabels,
      ...landmarkLabels.filter((label) => label !== originLabel),
    ],
    {
      area: size,
      reservedBoxes: listReservedBoxes(size, scaleBar),
      visiblePoints: markers.slice(0, MAX_MARKER_LABEL_COUNT).map(toPoint),
    },
  );

  return (
    <>
      <PlotBackdrop size={size} scaleBar={scaleBar} origin={originLabel && toPoint(originLabel.landmark)}>
        {markerLabels.map((label) => (
          <MarkerDot
            key={label.marker.id}
            point={toPoint(label.marker)}
            box={boxes.get(label)}
            tone={label.marker.tone}
          />
        ))}
      </PlotBackdrop>
      {[...boxes].map(([label, box]) =>
        'marker' in label ? (
          <MarkerLabel key={label.marker.id} marker={label.marker} box={box} />
        ) : (
          <LandmarkLabel key={label.landmark.id} landmark={label.landmark} box={box} />
        ),
      )}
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
