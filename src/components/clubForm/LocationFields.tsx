import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { textRules } from '@/constants/textRules';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Address, Coordinates } from '@/lib/api/schema';
import { useReferencePosition } from '@/lib/hooks/location/useReferencePosition';
import type { ClubFormValues } from '@/lib/utils/clubForm';
import { joinDetails } from '@/lib/utils/text';
import { findTextError } from '@/lib/utils/validation';

import { AddressSuggestions } from './AddressSuggestions';
import { PositionCard } from './PositionCard';

interface LocationFieldsProps {
  control: Control<ClubFormValues>;
  isAddressRequired: boolean;
  /** Where the user was looking. Suggestions and the map start there until a position is set. */
  searchCentre?: Coordinates;
  /** The latest result of the PlacePin screen. */
  placedPin?: Coordinates;
  onLayout: (event: LayoutChangeEvent) => void;
  onAddressFocus: () => void;
}

export function LocationFields({
  control,
  isAddressRequired,
  searchCentre,
  placedPin,
  onLayout,
  onAddressFocus,
}: LocationFieldsProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const { map } = useServices();
  const { t } = useTranslation('clubForm');
  const referencePosition = useReferencePosition();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const addressRule = { ...textRules.clubAddress, minLength: isAddressRequired ? 1 : 0 };
  const {
    field: { ref: addressRef, value: address, onChange: setAddress },
    fieldState: addressState,
  } = useController({
    control,
    name: 'address',
    rules: { validate: (text) => findTextError(text, addressRule) },
  });
  const positionMessage = t(map.isAvailable ? 'position.required' : 'position.withoutMap.required');
  const {
    field: { value: position, onChange: setPosition },
    fieldState: positionState,
  } = useController({
    control,
    name: 'position',
    rules: { validate: (value) => (value && !value.isApproximate ? undefined : positionMessage) },
  });
  const origin = position ?? searchCentre ?? referencePosition?.coordinates;

  function setDoorPosition(coordinates: Coordinates) {
    setPosition({ ...coordinates, isApproximate: false });
  }

  const applyPlacedPin = useEffectEvent(setDoorPosition);
  useEffect(() => {
    if (placedPin) {
      applyPlacedPin(placedPin);
    }
  }, [placedPin]);

  function changeAddress(text: string) {
    setAddress(text);
    setIsSuggesting(text.trim() !== '');
  }

  function closeSuggestions() {
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  function selectSuggestion({ lat, lng, isApproximate, ...suggestion }: Address) {
    closeSuggestions();
    setAddress(suggestion.address);
    const area = joinDetails([suggestion.city, suggestion.countryName], ', ');
    setPosition({ lat, lng, isApproximate, area });
  }

  function openMap() {
    closeSuggestions();
    navigation.navigate('PlacePin', {
      formRouteName: route.name,
      start: position ?? (origin && { ...origin, isApproximate: true }),
    });
  }

  return (
    <View style={styles.fields} onLayout={onLayout}>
      <TextField
        ref={addressRef}
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        value={address}
        error={addressState.error?.message}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={changeAddress}
        onFocus={onAddressFocus}
      />
      {isSuggesting && (
        <AddressSuggestions text={address} origin={origin} onSelect={selectSuggestion} />
      )}
      <Field error={positionState.error?.message}>
        <PositionCard position={position} onOpenMap={openMap} onLocated={setDoorPosition} />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
