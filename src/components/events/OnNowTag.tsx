import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { Tag } from '@/components/ui/Tag';

/** Lies over a photo. */
export function OnNowTag() {
  const { t } = useTranslation('events');

  return <Tag variant="floating" icon={DotIcon} iconColor="success" label={t('onNow')} />;
}

function DotIcon({ color }: { color?: string }) {
  return (
    <Svg width={8} height={8}>
      <Circle cx={4} cy={4} r={4} fill={color} />
    </Svg>
  );
}
