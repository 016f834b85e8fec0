import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { lightColors } from '../../ui/tokens';

interface WindowGridProps {
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
  color: string;
}

function WindowGrid({ x, y, columnCount, rowCount, color }: WindowGridProps): ReactNode {
  return Array.from({ length: columnCount * rowCount }, (_, index) => (
    <Rect
      key={index}
      x={x + (index % columnCount) * 20}
      y={y + Math.floor(index / columnCount) * 26}
      width={11}
      height={16}
      rx={2}
      fill={color}
    />
  ));
}

export function WelcomeIllustration({ height }: { height: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 390 200" preserveAspectRatio="xMidYMax meet">
      <Circle cx={308} cy={48} r={26} fill={lightColors.warningTint} />
      <G opacity={0.3}>
        <Path d="M8 200V112l34-26 34 26v88zM314 200V96h68v104z" fill={colors.accent} />
      </G>
      <WindowGrid x={26} y={120} columnCount={2} rowCount={3} color={colors.accentTint} />
      <WindowGrid x={332} y={110} columnCount={2} rowCount={3} color={colors.accentTint} />
      <Path d="M80 200V66h72v134zM242 200V104l34-30 34 30v96z" fill={colors.surface} />
      <WindowGrid x={90} y={80} columnCount={3} rowCount={4} color={colors.accentTint} />
      <WindowGrid x={260} y={112} columnCount={2} rowCount={3} color={colors.accentTint} />
      <Path d="M156 200V52h12V38h14V24h30v14h14v14h12v148z" fill={colors.accent} />
      <Circle cx={197} cy={48} r={7} fill={colors.warningTint} />
      <WindowGrid x={171.5} y={70} columnCount={3} rowCount={3} color={colors.warningTint} />
      <Path d="M185 200v-30a12 12 0 0 1 24 0v30z" fill={colors.background} />
    </Svg>
  );
}
