import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CentrePin } from '@/components/clubForm/CentrePin';
import { OverlayHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinates } from '@/lib/api/schema';
import { useLocateDoor } from '@/lib/hooks/location/useLocateDoor';
import { findPlacementProblem, getPlacementRegion } from '@/lib/map/pinPlacement';
import type { MapViewHandle } from '@/lib/services/mapTypes';
import { roundCoordinates } from '@/lib/utils/distance';
import { showToast } from '@/lib/utils/toast';
import type { ScreenProps } from '@/navigation/types';

const MOVE_DURATION_MS = 300;
/** About 10 cm. */
const PIN_DECIMAL_COUNT = 6;

export function PlacePinScreen({ navigation, route }: ScreenProps<'PlacePin'>) {
  const { formRouteName, start } = route.params;
  const { MapView } = useServices().map;
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('clubForm');
  const insets = useSafeAreaInsets();
  const { position: devicePosition } = useDeviceLocation();
  const mapRef = useRef<MapViewHandle>(null);
  const initialRegion = getPlacementRegion(start);
  const [region, setRegion] = useState(initialRegion);
  const [approximateStart, setApproximateStart] = useState(
    start?.isApproximate ? start : undefined,
  );

  function moveToDoor(position: Coordinates) {
    const doorRegion = getPlacementRegion({ ...position, isApproximate: false });
    setApproximateStart(undefined);
    setRegion(doorRegion);
    mapRef.current?.moveToRegion(doorRegion, MOVE_DURATION_MS);
  }

  const { locateDoor, isLocating } = useLocateDoor(moveToDoor);

  function confirmPin() {
    const problem = findPlacementProblem(region, approximateStart);
    if (problem) {
      return showToast('error', t(`pinStep.${problem}`));
    }
    const placedPin = roundCoordinates(region, PIN_DECIMAL_COUNT);
    navigation.dispatch(StackActions.popTo(formRouteName, { placedPin }, { merge: true }));
  }

  return (
    <View style={styles.fill}>
      {/* Under the status bar, Apple Maps would report a centre that lies below the pin. */}
      <View style={[styles.fill, { marginTop: insets.top }]}>
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          colorScheme={scheme}
          accessibilityLabel={t('pinStep.map')}
          devicePosition={devicePosition}
          attributionInset={radii.sheet}
          onRegionSettle={setRegion}
          style={styles.fill}
        />
        <CentrePin />
      </View>
      <OverlayHeader />
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.sheetBackground, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Field hint={t('pinStep.message')}>
          <Text variant="heading" role="heading">
            {t('pinStep.title')}
          </Text>
        </Field>
        <Button
          variant="secondary"
          icon={ViewfinderCircleIcon}
          label={t('position.atDoor')}
          isLoading={isLocating}
          onPress={locateDoor}
          style={styles.firstButton}
        />
        <Button label={t('pinStep.confirm')} onPress={confirmPin} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  firstButton: { marginTop: spacing.sm },
});
