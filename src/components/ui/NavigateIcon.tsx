import Svg, { Path } from 'react-native-svg';

/** The arrow that maps apps use for directions, which Heroicons lacks. */
export function NavigateIcon({ size, color }: { size?: number; color?: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M19.5 4.5 4 11l7 2 2 7Z"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
