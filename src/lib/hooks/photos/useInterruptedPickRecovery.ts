import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { openPickStore } from '@/lib/stores/openPickStore';

/** Reopens the form whose image was picked while the activity was destroyed. Mount it once. */
export function useInterruptedPickRecovery(): void {
  const navigation = useNavigation();
  const { imagePicker, crashReporter } = useServices();

  useEffect(() => {
    const { pick } = openPickStore.getState();
    if (!pick) {
      return;
    }
    imagePicker.getPendingImageUri().then((recoveredUri) => {
      if (recoveredUri === null) {
        openPickStore.setState({ pick: null });
        return;
      }
      openPickStore.setState({ pick: { ...pick, recoveredUri } });
      if ('clubId' in pick) {
        navigation.navigate('ClubDetail', { clubId: pick.clubId });
        navigation.navigate('AddPhoto', { clubId: pick.clubId });
      } else {
        navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
        navigation.navigate('EditProfile');
      }
    }, crashReporter.reportError);
  }, [navigation, imagePicker, crashReporter]);
}
