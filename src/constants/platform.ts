import { Platform } from 'react-native';

/** Android gets Material's opaque surfaces, ripples and docked tab bar; iOS gets glass. */
export const IS_MATERIAL = Platform.OS === 'android';
