import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../../hooks/usePalette';

const TICK_RADIUS = 96;
// The brand's dot replaces the ticks around 12.
const TICK_MINUTES = Array.from({ length: 57 }, (_, index) => index + 2);

function buildTickPath(minutes, length) {
  return minutes
    .map(minute => {
      const angle = (minute * Math.PI) / 30;
      const getPoint = radius => `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
      return `M${getPoint(TICK_RADIUS)}L${getPoint(TICK_RADIUS - length)}`;
    })
    .join('');
}

const MINUTE_TICK_PATH = buildTickPath(TICK_MINUTES, 3);
const HOUR_TICK_PATH = buildTickPath(
  TICK_MINUTES.filter(minute => minute % 5 === 0),
  7,
);

/** A decorative clock face behind `children`. */
export function ClockDial({ diameter, children }) {
  const { accent, alertBottom, white } = usePalette();
  const tickProps = { stroke: white, strokeLinecap: 'round' };
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute inset-0">
        <Svg width={diameter} height={diameter} viewBox="-100 -100 200 200">
          <Circle r={84} fill={alertBottom} fillOpacity={0.2} />
          <Circle r={66} fill={alertBottom} fillOpacity={0.28} />
          <Path d={MINUTE_TICK_PATH} strokeWidth={0.8} strokeOpacity={0.3} {...tickProps} />
          <Path d={HOUR_TICK_PATH} strokeWidth={1.6} strokeOpacity={0.7} {...tickProps} />
          <Circle cy={-93} r={6} fill={accent} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
