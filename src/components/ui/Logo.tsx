import Svg, { Path } from 'react-native-svg';

interface LogoProps {
  size?: number;
  color?: string;
}

/** The Nightpin mark, usable wherever an icon is. */
export function Logo({ size, color }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        fill={color}
        fillRule="evenodd"
        d="M32 3C19.3 3 9 13.1 9 25.6 9 39.5 22.5 53 29.7 60a3.3 3.3 0 0 0 4.6 0C41.5 53 55 39.5 55 25.6 55 13.1 44.7 3 32 3ZM30.5 13.1A13 13 0 1 0 44.9 27.5 10.3 10.3 0 0 1 30.5 13.1Z"
      />
    </Svg>
  );
}
