import Svg, { Path } from 'react-native-svg';

interface AddPinIconProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A pin with a plus, which Heroicons lacks. On a map, a bare plus means "zoom in". */
export function AddPinIcon({ size, color, strokeWidth }: AddPinIconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M20.5 10c0 7.5-8.5 12.5-8.5 12.5S3.5 17.5 3.5 10a8.5 8.5 0 0 1 17 0ZM12 6.5v7M8.5 10h7"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
