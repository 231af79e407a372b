import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect, Text } from 'react-native-svg';

import {
  CAVITY_PATH,
  JAW_LAYERS,
  MOUTH_SHAPES,
  MOUTH_VIEW_BOX,
  SKULL_LAYERS,
  type MouthLabel,
  type MouthLayer,
  type MouthShapeId,
} from '@/constants/mouth-shapes';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Renders at 12 px when the diagram is 240 px wide. */
const LABEL_FONT_SIZE = 16;
const LABEL_HEIGHT = 26;
const LABEL_BASELINE_OFFSET = 5.5;
const OUTLINE_WIDTH = 1.5;

function Layers({ layers }: { layers: MouthLayer[] }) {
  const { colors } = useTheme();
  return layers.map(({ path, fill, stroke }) => (
    <Path
      key={path}
      d={path}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke ? colors[stroke] : 'none'}
      strokeWidth={OUTLINE_WIDTH}
    />
  ));
}

function Label({ text, x, y, width, target }: MouthLabel) {
  const { colors } = useTheme();
  const foreground = colors['mouth-label'];
  const background = colors['mouth-label-fill'];
  const leader = { x1: x, y1: y, x2: target.x, y2: target.y };
  return (
    <G>
      {/* The wider line keeps the leader visible over the dark cavity and the dark card. */}
      <Line {...leader} stroke={background} strokeWidth={3} />
      <Circle cx={target.x} cy={target.y} r={2.75} fill={foreground} stroke={background} />
      <Line {...leader} stroke={foreground} strokeWidth={1.25} />
      <Rect
        x={x - width / 2}
        y={y - LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={background}
      />
      <Text
        x={x}
        y={y + LABEL_BASELINE_OFFSET}
        fill={foreground}
        fontFamily={FONT_FAMILIES.strong}
        fontSize={LABEL_FONT_SIZE}
        textAnchor="middle"
      >
        {text}
      </Text>
    </G>
  );
}

/** A labeled side view of the mouth that fills its parent. */
export function MouthDiagram({ shapeId }: { shapeId: MouthShapeId }) {
  const { colors, tw } = useTheme();
  const clipPathId = useId();
  const { description, jawOffset, tonguePath, airflow, labels } = MOUTH_SHAPES[shapeId];
  const { width, height } = MOUTH_VIEW_BOX;

  return (
    <View accessible role="img" aria-label={description} style={tw`h-full w-full`}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <ClipPath id={clipPathId}>
            <Rect width={width} height={height} rx={20} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipPathId})`} strokeLinecap="round" strokeLinejoin="round">
          <Layers
            layers={[
              { path: CAVITY_PATH, fill: 'mouth-cavity' },
              { path: tonguePath, fill: 'mouth-tongue', stroke: 'mouth-tongue-shade' },
              ...SKULL_LAYERS,
            ]}
          />
          <G transform={`translate(0 ${jawOffset})`}>
            <Layers layers={JAW_LAYERS} />
          </G>
          {airflow && (
            <G>
              <Path d={airflow.path} fill="none" stroke={colors['mouth-airflow']} strokeWidth={3} />
              <Path d={airflow.arrowheadPath} fill={colors['mouth-airflow']} />
            </G>
          )}
        </G>
        {labels.map((label) => (
          <Label key={label.text} {...label} />
        ))}
      </Svg>
    </View>
  );
}
